import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 180_000, hookTimeout: 180_000 };
const withEngine = { ...slow, globalSetup: 'test/support/buildParts.ts' };

export default defineConfig({
  test: {
    reporters: 'verbose',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,companion,dev,scripts,bench,test/unit}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'parts',
          include: ['test/{engine,browser,windows}/**/*.test.ts'],
          ...withEngine,
          maxWorkers: '50%',
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          name: 'lab',
          include: ['test/lab/**/*.test.ts'],
          ...withEngine,
          maxWorkers: '100%',
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
