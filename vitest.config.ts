import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 240_000, hookTimeout: 240_000, expect: { poll: { timeout: 60_000 } } };
const withEngine = { ...slow, globalSetup: 'test/support/buildParts.ts' };

/** The groups run one after another, so that a compiler or a browser never starves the lab. */
export default defineConfig({
  test: {
    reporters: 'verbose',
    projects: [
      {
        name: 'unit',
        include: ['{src,companion,dev,scripts,bench}/**/*.test.ts'],
        testTimeout: 60_000,
      },
      { name: 'android', include: ['test/android/*.test.ts'], ...slow },
      {
        name: 'parts',
        include: ['test/{companion,windows}/*.test.ts'],
        ...withEngine,
        maxWorkers: '50%',
      },
      { name: 'browser', include: ['test/browser/*.test.ts'], ...withEngine, maxWorkers: '50%' },
      { name: 'lab', include: ['test/lab/*.test.ts'], ...withEngine, maxWorkers: '100%' },
    ].map((test, groupOrder) => ({ test: { ...test, sequence: { groupOrder } } })),
  },
});
