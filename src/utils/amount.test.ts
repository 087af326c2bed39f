import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountToText, parseAmount } from './amount';

test.each([
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  [',5', 0.5],
  ['2.', 2],
  ['0,500', 0.5],
  ['1500', 1500],
  ['1 500', 1500],
  ['100\u202f000', 100_000],
  ['1 500,25', 1500.25],
  ['1,500.25', 1500.25],
  ['1.500,25', 1500.25],
  ['1,500,000', 1_500_000],
  ['1234,567', 1234.567],
  ['１２', 12],
])('reads %j as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

test.each([
  ['  ', 'empty'],
  ['1,500', 'ambiguous'],
  ['10.000', 'ambiguous'],
  ['1 5', 'not_a_number'],
  ['1,5,0', 'not_a_number'],
  ['1,500,25', 'not_a_number'],
  ['-3', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['.', 'not_a_number'],
])('refuses %j as %s', (text, cause) => {
  expect(parseAmount(text)).toEqual({ ok: false, cause });
});

test('a stored size comes back from its form unchanged, in every language', () => {
  const sizes = fc
    .tuple(fc.integer({ min: 10_000, max: 10_000_000 }), fc.integer({ min: 0, max: 6 }))
    .map(([digits, zeros]) => digits * 10 ** zeros);
  fc.assert(
    fc.property(sizes, fc.constantFrom('en', 'ru', 'uk'), (bytes, language) => {
      const size = 1e6;
      const parsed = parseAmount(amountToText(bytes / size, language));
      expect(parsed.ok && Math.round(parsed.value * size)).toBe(bytes);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
