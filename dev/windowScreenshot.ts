/** Pictures the companion's window for the manual, while it carries traffic in the lab. */
import { saveLimits } from '../src/store';
import { requireLab, startLab } from './lab';
import { openWindow } from './lab/browser';
import { iperf } from './lab/iperf';

/** In Mbit/s, five seconds each, which fills the graph. */
const SPEEDS = [6, 14, 12, 4, 9, 22, 26, 17, 10, 27, 18, 24];

requireLab(['chromium', 'iperf3', 'setpriv']);
const lab = await startLab();
try {
  await lab.phone.command(saveLimits({ dailyBytes: 500e6, monthlyBytes: 5e9 }));
  const computer = await lab.addConnectedComputer({ name: 'Laptop' });
  await computer.disconnect();
  const { page } = await openWindow(computer, {
    viewport: { width: 640, height: 840 },
    deviceScaleFactor: 2,
  });
  await page.getByText(/^Online$/).waitFor();
  for (const speed of SPEEDS) await iperf(computer, lab.internet, `-t 5 -R -b ${speed}M`);
  await page.screenshot({ path: 'docs/images/window.png' });
  await page.context().browser()?.close();
} finally {
  await lab.stop();
}
