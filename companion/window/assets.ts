import { readFile } from 'node:fs/promises';
import { mark } from '../../src/styles/mark';
import { palettes } from '../../src/styles/palettes';
import { radius, size, space, textStyles } from '../../src/styles/tokens';
import type { Asset } from '../control/server';

const BUNDLED = {
  'page.js': 'text/javascript; charset=utf-8',
  'page.css': 'text/css',
  'Ionicons.ttf': 'font/ttf',
};

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark">
<title>Towline</title>
<link rel="icon" href="/mark.svg">
<link rel="stylesheet" href="/tokens.css">
<link rel="stylesheet" href="/page.css">
<script type="module" src="/page.js"></script>
<div id="root"></div>
</html>`;

const variables = (values: object, prefix = '', unit = '') =>
  Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}: ${value}${unit};`)
    .join('');

/** The phone app's tokens as CSS. Type is in rem, so that it follows the browser's text size. */
const tokensCss = () => `
:root {
  ${variables(palettes.light)}
  ${Object.entries({ space, radius, size })
    .map(([group, values]) => variables(values, `${group}-`, 'px'))
    .join('')}
}
@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
${Object.entries(textStyles)
  .map(
    ([name, { fontSize, lineHeight, fontWeight, letterSpacing }]) =>
      `.${name} { font-size: ${fontSize / 16}rem; line-height: ${lineHeight / fontSize};
        font-weight: ${fontWeight}; letter-spacing: ${letterSpacing}px; }`,
  )
  .join('\n')}`;

const markSvg = (color: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${mark.grid} ${mark.grid}">
<path d="${mark.bollard}" fill="${color}"/>
<path d="${mark.line}${mark.ring}" fill="none" stroke="${color}" stroke-width="${mark.strokeWidth}"/>
</svg>`;

/** Everything that the page loads. `folder` holds what was bundled. */
export async function loadAssets(folder: URL): Promise<Map<string, Asset>> {
  const assets = new Map<string, Asset>([
    ['/', { type: 'text/html', body: PAGE }],
    ['/tokens.css', { type: 'text/css', body: tokensCss() }],
    ['/mark.svg', { type: 'image/svg+xml', body: markSvg(palettes.dark.accent) }],
  ]);
  for (const [name, type] of Object.entries(BUNDLED))
    assets.set(`/${name}`, {
      type,
      body: await readFile(new URL(name, folder)),
    });
  return assets;
}
