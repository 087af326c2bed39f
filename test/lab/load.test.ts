import { expect, test } from 'vitest';
import { MOBILE } from '../../dev/lab/addresses';
import { descriptorsOf } from '../../dev/lab/processes';
import { describeLab, downloads, seenAs } from '../support/lab';

describeLab(
  'an engine with a heap of 128 MB',
  { descriptors: 16_384, tools: ['prlimit'] },
  (lab) => {
    test('carries 2,000 busy connections for each of four computers, and refuses only one that wants more', async () => {
      const computers = await Promise.all([1, 2, 3, 4].map(() => lab.addConnectedComputer()));
      const held = await Promise.all(computers.map(({ probes }) => probes.open({ count: 2000 })));
      const echoAll = (size) =>
        Promise.all(computers.map(({ probes }, index) => probes.echo(held[index].group, size)));
      expect(await echoAll(50_000)).toEqual([2000, 2000, 2000, 2000]);

      const [greedy, modest] = computers;
      expect((await greedy.probes.open({ count: 1000 })).opened).toBe(500);
      expect([await seenAs(greedy), await downloads(modest, 20e6)]).toEqual([null, true]);
      expect(await echoAll(100)).toEqual([2000, 2000, 2000, 2000]);
    });
  },
);

describeLab(
  'an engine with 1,024 descriptors',
  { descriptors: 1024, tools: ['prlimit'] },
  (lab) => {
    test('lets a second computer join and browse while one opens 5,000 flows, and recovers', async () => {
      const greedy = await lab.addConnectedComputer();
      const before = descriptorsOf(lab.phone.host.pid);
      const { group, opened } = await greedy.probes.open({ count: 5000 });
      expect(opened).toBeGreaterThan(400);
      expect(
        await seenAs(await lab.addConnectedComputer(), 'example.test', { family: ['-4'] }),
      ).toBe(MOBILE);

      await greedy.probes.close(group);
      await expect.poll(() => descriptorsOf(lab.phone.host.pid)).toBeLessThan(before + 5);
      expect(await seenAs(greedy)).toBe(MOBILE);
    });
  },
);
