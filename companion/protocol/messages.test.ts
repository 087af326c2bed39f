import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_ROUTES, WELCOME } from '../../test/companion/ScriptedPhone';
import { fuzzParameters } from '../../test/support/fuzz';
import { RoutePlanner } from '../core/RoutePlanner';
import { ProtocolError } from './frames';
import { parseControl } from './messages';

const parse = (message) => parseControl(Buffer.from(JSON.stringify(message)));

test('unknown kinds and fields are ignored', () => {
  expect([
    parse({ kind: 'weather' }),
    parse({ kind: 'toString' }),
    parse({ ...WELCOME, extra: 1 }),
  ]).toEqual([null, null, WELCOME]);
});

test('a phone’s name cannot steer a terminal, and its group cannot be another network', () => {
  const welcome = parse({
    ...WELCOME,
    name: 'A\u001b[2J\nB',
    group: { name: 'HomeWifi', passphrase: '12345678' },
  });
  expect(welcome).toMatchObject({ name: expect.stringMatching(/^\P{Cc}+$/u), group: null });
});

test('fuzz: whatever is accepted leads to plain addresses, and all else to a protocol error', () => {
  const ranges = fc
    .tuple(fc.oneof(fc.ipV4(), fc.ipV4Extended(), fc.ipV6()), fc.nat(140))
    .map((parts) => parts.join('/'));
  const spoiled = fc
    .tuple(ranges, fc.constantFrom('\n', ' dev lo', ';id', '%eth0', '\0'))
    .map((parts) => parts.join(''));
  const values = fc.oneof(
    fc.jsonValue(),
    fc.ipV4Extended(),
    ranges,
    spoiled,
    fc.array(ranges, { maxLength: 2 }),
    fc.array(spoiled),
  );
  const messages = fc
    .constantFrom(WELCOME, NO_ROUTES)
    .chain((message) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(message)), values)
        .map(([field, value]) => ({ ...message, [field]: value })),
    );

  const property = fc.property(messages, (sent) => {
    let message;
    try {
      message = parse(sent) ?? {};
    } catch (error) {
      return error instanceof ProtocolError;
    }
    const planner = new RoutePlanner();
    if (message.kind === 'routes') planner.take(message);
    const routes = ['all', 'listed'].flatMap((mode) =>
      planner.plan({ mode, subnets: [], bypass: [] }),
    );
    return [message.ipv4, message.ipv6, message.gateway, message.dns, ...routes].every((word) =>
      /^([\da-f.:]+(\/\d+)?)?$/i.test(word ?? ''),
    );
  });
  fc.assert(property, fuzzParameters(1000));
});
