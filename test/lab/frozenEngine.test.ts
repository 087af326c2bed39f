import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { describeLab } from '../support/lab';

describeLab('an engine that is suspended', {}, (lab) => {
  let computer;
  beforeAll(async () => void (computer = await lab.addConnectedComputer()));

  test.each([2, 10, 40])(
    'for %i s keeps a transfer whole, and its count exact',
    async (seconds) => {
      const { phone } = lab;
      const { group } = await computer.probes.open();
      const before = await phone.counted();
      const transfer = computer.probes.echo(group, 50e6);
      await expect.poll(() => phone.counted(), { interval: 5 }).toBeGreaterThan(before + 1e6);
      process.kill(phone.host.pid, 'SIGSTOP');
      await sleep(seconds * 1000);
      process.kill(phone.host.pid, 'SIGCONT');

      expect(await transfer).toBe(1);
      expect(/lost|reconnect/i.test(computer.said)).toBe(seconds > 15);
      const counted = await phone.counted();
      expect(phone.used).toBe(counted);
      expect((counted - before) / ((100e6 * 1500) / 1448)).toBeCloseTo(1, 1);
    },
  );
});
