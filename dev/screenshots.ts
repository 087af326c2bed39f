/** Pictures every screen in both themes, into .cache/screenshots, and those of the manual into docs/images. */
import { cp } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { openWorkbench } from './workbench/driver';
import { buildPage } from './workbench/server/page';
import { tourFirstRun, tourScreens } from './workbench/tour';

const FOLDER = '.cache/screenshots';
const IN_THE_MANUAL = [
  'home-light',
  'pairing-light',
  'usage-dark',
  'computer-dark',
  'routing-light',
];
/** In Mbit/s, a second each, so that the graph has a shape. */
const SPEEDS = [2, 6, 14, 12, 5, 3, 9, 22, 26, 24, 17, 8, 10, 19, 27, 30, 25, 14, 18, 24];

await buildPage();
await Promise.all(
  (['light', 'dark'] as const).map(async (colorScheme) => {
    const workbench = await openWorkbench({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      colorScheme,
    });
    const { page, server } = workbench;
    async function picture(screen: string) {
      await page.mouse.move(0, 0);
      await sleep(400);
      await page.screenshot({ path: `${FOLDER}/${screen}-${colorScheme}.png` });
    }
    try {
      await tourFirstRun(workbench, 'en', picture);
      for (const speed of SPEEDS) {
        server.computers
          .reports()
          .forEach(({ id }, index) =>
            server.computers.change(id, { trafficKbps: index ? 1500 : speed * 1000 }),
          );
        await sleep(1000);
      }
      await tourScreens(workbench, 'en', picture);
    } finally {
      await workbench.close();
    }
  }),
);
for (const name of IN_THE_MANUAL) await cp(`${FOLDER}/${name}.png`, `docs/images/${name}.png`);
