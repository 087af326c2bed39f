import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE } from '../../dev/lab/addresses';
import { describeLab, seenAs, statusOf } from '../support/lab';

describeLab('a companion that is interrupted', {}, (lab) => {
  let computers;
  beforeAll(
    async () =>
      void (computers = await Promise.all(
        [1, 2, 3, 4].map(() => lab.addConnectedComputer({ ownNetwork: true })),
      )),
  );

  test.concurrent.for([
    { seconds: 20, index: 0, surviving: 1 },
    { seconds: 90, index: 1, surviving: 0 },
  ])(
    'recovers unaided from a suspension of $seconds s',
    async ({ seconds, index, surviving }, { expect }) => {
      const computer = computers[index];
      const { group } = await computer.probes.open();
      computer.companion.kill('SIGSTOP');
      await sleep(seconds * 1000);
      computer.companion.kill('SIGCONT');
      await expect.poll(() => seenAs(computer)).toBe(MOBILE);
      expect(await computer.probes.echo(group)).toBe(surviving);
    },
  );

  test.concurrent(
    'makes a new adapter when its own is deleted or switched off',
    async ({ expect }) => {
      for (const harm of ['link delete towline0', 'link set towline0 down']) {
        await computers[2].ip(harm);
        await expect.poll(() => seenAs(computers[2])).toBe(MOBILE);
      }
    },
  );

  test.concurrent(
    'holds its routes for 60 s without a link, and then gives the computer its own network',
    async ({ expect }) => {
      const computer = computers[3];
      await computer.wifi.down();
      await expect
        .poll(async () => (await statusOf(computer)).connection.state)
        .toBe('reconnecting');
      expect(await seenAs(computer, undefined, { seconds: 40 })).toBeNull();
      await expect
        .poll(() => seenAs(computer, 'example.test', { seconds: 1, family: ['-4'] }))
        .toBe(computer.own.address);
      await computer.wifi.up();
      await expect.poll(() => seenAs(computer)).toBe(MOBILE);
    },
  );

  test('has never had to pair again', () => {
    expect(computers.map(({ id }) => lab.phone.isActive(id))).toEqual([true, true, true, true]);
  });
});
