import { expect, test } from 'vitest';
import { formatFor } from './format';

const plain = (text: string) => text.replace(/\s/g, ' ');

test.each([
  ['en', 0, '0 B'],
  ['en', 999, '999 B'],
  ['en', 1000, '1 kB'],
  ['en', 8_000_000, '8 MB'],
  ['en', 12_345_678, '12.3 MB'],
  ['en', 999_999_000, '1 GB'],
  ['en', 2e15, '2,000 TB'],
  ['ru', 1_500_000_000, '1,5 ГБ'],
  ['uk', 1_234_000, '1,23 МБ'],
])('in %s, %d bytes are %s', (language, bytes, text) => {
  expect(plain(formatFor(language).bytes(bytes))).toBe(text);
});

test('speeds are in bits, and a limit is not rounded', () => {
  expect(plain(formatFor('en').speed(0))).toBe('0 kbit/s');
  expect(plain(formatFor('uk').speed(1_562_500))).toBe('12,5 Мбіт/с');
  expect(plain(formatFor('ru').kbps(12_345))).toBe('12 345 кбит/с');
});

test('dates and spans follow the language', () => {
  const noon = new Date(2027, 2, 5, 12);
  expect(formatFor('en').longDay(noon)).toBe('March 5');
  expect(formatFor('uk').longDay(noon)).toBe('5 березня');
  expect(formatFor('ru').ago(new Date(2027, 2, 5, 10), noon)).toBe('2 часа назад');
});
