import { expect, test } from 'vitest';
import { checkEntries, MAX_RULES } from './rules';

const outcomes = (text, existing = []) =>
  checkEntries(text, 'include', existing).map((entry) => (entry.ok ? entry.value : entry.problem));

test('splits a pasted list', () => {
  const text = `# Work, mostly\r
    - a.example, B.example;c.example\td.example # the rest
    10.0.0.0 / 8 https://e.example/#top https://f.example/ 192.0.2.1，*. g.example,,`;
  expect(outcomes(text)).toEqual([
    'a.example',
    'b.example',
    'c.example',
    'd.example',
    '10.0.0.0/8',
    'e.example',
    'f.example',
    '192.0.2.1',
    '*.g.example',
  ]);
});

test('judges each entry apart and keeps what was typed', () => {
  expect(checkEntries('A.example\n10.0.0.0/40', 'exclude', [])).toEqual([
    { text: 'A.example', ok: true, kind: 'domain', value: 'a.example' },
    { text: '10.0.0.0/40', ok: false, problem: 'prefix_too_long_v4' },
  ]);
});

test('does not take a spaced range for its two ends', () => {
  expect(outcomes('10.0.0.1 - 10.0.0.9')).toEqual(['dash_range']);
});

test('calls text without an entry empty', () => {
  expect(outcomes(' ,\n')).toEqual(['empty']);
});

test('finds duplicates after normalising, in either list and within the text', () => {
  const existing = [
    { kind: 'cidr', value: '10.0.0.0/8', list: 'include' },
    { kind: 'domain', value: 'a.example', list: 'exclude' },
  ];
  expect(outcomes('10.9.9.9/8 https://A.example./ 192.0.2.1 192.0.2.1/32', existing)).toEqual([
    'duplicate',
    'in_other_list',
    '192.0.2.1',
    'duplicate',
  ]);
});

test('takes the 1,000th rule and refuses the next', () => {
  const existing = Array.from({ length: MAX_RULES - 1 }, (_, index) => ({
    kind: 'domain',
    value: `n${index}.example`,
    list: 'exclude',
  }));
  expect(outcomes('a.example b.example', existing)).toEqual(['a.example', 'too_many']);
});
