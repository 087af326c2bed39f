import { expect, test } from 'vitest';
import { tourFirstRun, tourScreens } from '../../dev/workbench/tour';
import { describeApp } from '../support/browser';

/** Runs in the page. */
function findFlaws() {
  const { document, innerWidth } = globalThis;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) => element.ariaLabel || element.innerText;
  const flaws = [];
  for (const control of shown(
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) flaws.push(`small: ${nameOf(control)}`);
    if (!nameOf(control)) flaws.push(`unlabelled: ${control.outerHTML}`);
  }
  for (const chart of shown('canvas'))
    if (!chart.closest('[aria-label]')) flaws.push('an unlabelled chart');
  for (const text of shown('div[dir]').filter(
    (element) => element.firstChild?.nodeName === '#text',
  )) {
    const isCut =
      text.scrollWidth > text.clientWidth + 1 ||
      text.getBoundingClientRect().right > innerWidth + 1;
    if (isCut) flaws.push(`clipped: ${text.innerText}`);
    if (/\{\{|^[a-z]+\.[a-z]+[A-Z_]/.test(text.innerText))
      flaws.push(`untranslated: ${text.innerText}`);
  }
  return flaws;
}

for (const [locale, colorScheme] of [
  ['en', 'light'],
  ['ru', 'dark'],
  ['uk', 'light'],
]) {
  describeApp(
    `every screen at 320 dp, in ${locale}`,
    { viewport: { width: 320, height: 640 }, locale, colorScheme },
    (app) => {
      test('has nothing clipped, too small to tap or unlabelled', async () => {
        const flaws = [];
        const visit = async (screen) =>
          flaws.push(...(await app.phone.evaluate(findFlaws)).map((flaw) => `${screen}: ${flaw}`));
        await tourFirstRun(app, locale, visit);
        await tourScreens(app, locale, visit);
        expect(flaws).toEqual([]);
      });
    },
  );
}
