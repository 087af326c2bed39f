import { describe, expect, test } from 'vitest';
import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2's contrast ratio. */
function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones = ['accent', 'success', 'warning', 'error', 'neutral'];
const grounds = ['page', 'surface', 'card', 'input'];
const pairs = (inks, papers) => inks.flatMap((ink) => papers.map((paper) => [ink, paper]));

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const below = (ratio, list) =>
    list.filter(([ink, paper]) => contrast(palette[ink], palette[paper]) < ratio);

  test('gives text a contrast of 4.5 on every ground that it is drawn on', () => {
    const onTints = tones.flatMap((tone) => pairs(['text', 'secondary', tone], [`${tone}Tint`]));
    const onGrounds = pairs(['text', 'secondary', ...tones], grounds);
    expect(below(4.5, [...onGrounds, ...onTints, ...pairs(['onTone'], tones)])).toEqual([]);
  });

  test('gives the edges of controls a contrast of 3', () => {
    expect(below(3, pairs(['outline'], grounds))).toEqual([]);
  });
});
