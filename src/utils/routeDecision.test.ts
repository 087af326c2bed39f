import { describe, expect, test } from 'vitest';
import cases from '../../test/vectors/routeDecisions.json';
import { decideRoute } from './routeDecision';
import { parseEntry } from './ruleEntry';

function decide({ mode, include = [], exclude = [] }, text) {
  const rules = Object.entries({ include, exclude }).flatMap(([list, values]) =>
    values.map((value) => ({ kind: parseEntry(value).kind, value, list })),
  );
  const decision = decideRoute({ mode, rules }, text);
  return { ...decision, rule: decision.rule?.value ?? null };
}

describe('the cases that the engine is held to as well', () => {
  test.each(cases)('$name', (routing) => {
    for (const verdict of ['mobile', 'other']) {
      for (const [text, rule] of Object.entries(routing[verdict])) {
        expect(decide(routing, text), text).toMatchObject({ verdict, rule });
      }
    }
  });
});

test.each([
  ['all', [], ['10.1.0.0/16'], '10.0.0.0/8', 'partly', '10.1.0.0/16'],
  ['all', [], ['10.0.0.0/9', '10.128.0.0/9'], '10.0.0.0/8', 'other', '10.0.0.0/9'],
  ['all', [], ['a.example.com'], '*.example.com', 'partly', 'a.example.com'],
  ['listed', ['10.1.0.0/16'], [], '10.0.0.0/8', 'partly', '10.1.0.0/16'],
  ['listed', ['10.0.0.0/9', '10.128.0.0/9'], [], '10.0.0.0/8', 'mobile', '10.0.0.0/9'],
  ['listed', ['10.1.1.0/24'], ['10.1.0.0/16'], '10.0.0.0/8', 'other', '10.1.0.0/16'],
  ['listed', [], ['10.1.0.0/16'], '10.0.0.0/8', 'other', null],
  ['listed', ['example.com'], [], '*.example.com', 'partly', 'example.com'],
  ['listed', ['*.example.com'], [], '*.a.example.com', 'mobile', '*.example.com'],
])('%s with %j less %j: %s is %s', (mode, include, exclude, text, verdict, rule) => {
  expect(decide({ mode, include, exclude }, text)).toMatchObject({ verdict, rule });
});

test.each([
  [{ mode: 'all', exclude: ['10.0.0.0/8'] }, 'example.com', true],
  [{ mode: 'all', exclude: ['example.com'] }, '10.0.0.1', true],
  [{ mode: 'listed', include: ['10.0.0.0/8'] }, 'example.com', true],
  [{ mode: 'all', include: ['10.0.0.0/8'] }, 'example.com', false],
  [{ mode: 'listed', exclude: ['10.0.0.0/8'] }, 'example.com', false],
  [{ mode: 'listed', include: ['10.0.0.0/8'], exclude: ['example.com'] }, 'example.com', false],
])('under %j, whether %s depends on a lookup is %s', (routing, text, uncertain) => {
  expect(decide(routing, text).uncertain).toBe(uncertain);
});

test('reads its input as it reads a rule', () => {
  expect(decide({ mode: 'all' }, 'https://Example.com/a').value).toBe('example.com');
  expect(decide({ mode: 'all' }, '1.2.3').problem).toBe('ipv4_parts');
});
