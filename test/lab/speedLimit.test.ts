import { beforeAll, expect, test } from 'vitest';
import { iperf } from '../../dev/lab/iperf';
import { updateComputer } from '../../src/store';
import { describeLab, downloads } from '../support/lab';

describeLab('speed limits', { tools: ['iperf3'] }, (lab) => {
  let computers;
  const limit = ({ id }, speedLimitKbps) =>
    lab.phone.command(updateComputer({ id, changes: { speedLimitKbps } }));
  beforeAll(
    async () => void (computers = await Promise.all([1, 2].map(() => lab.addConnectedComputer()))),
  );

  test('acceptance 6: 1,000 kbit/s averages at most 1,050 over 30 s, and another computer is unaffected', async () => {
    const [limited, free] = computers;
    await limit(limited, 1000);
    const slow = limited.spawn('curl', [
      '-so',
      '/dev/null',
      '-m',
      '30',
      '-w',
      '%{size_download}',
      'example.test/bytes/100000000',
    ]);
    // Under the limit, this would take 13 minutes.
    expect(await Promise.race([downloads(free, 100e6), slow])).toBe(true);
    const kbps = (Number((await slow).stdout) * 8) / 30_000;
    expect(kbps).toBeLessThanOrEqual(1050);
    expect(kbps).toBeGreaterThan(900);
    expect(lab.phone.state.sessions).toHaveLength(2);
  });

  test.each(['', ' -R', ' -u -b 50M -l 1200', ' -u -b 50M -l 1200 -R'])(
    'nothing gets past 8,000 kbit/s with iperf3%s',
    async (way) => {
      await limit(computers[0], 8000);
      const { bytes, seconds } = await iperf(computers[0], lab.internet, `-t 3${way}`);
      // The bucket starts with one second's worth.
      expect(bytes).toBeLessThan(1.05e6 * (seconds + 1));
      expect(bytes).toBeGreaterThan(1e6);
    },
  );
});
