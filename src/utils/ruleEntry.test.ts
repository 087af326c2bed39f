import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayValue, parseEntry } from './ruleEntry';

test.each([
  ['  Example.COM. ', 'domain', 'example.com'],
  ['*.Example.com', 'domain', '*.example.com'],
  ['.example.com', 'domain', '*.example.com'],
  ['*.uk', 'domain', '*.uk'],
  ['HTTPS://me:pw@www.example.com:8443/a/b?c=d@e#f', 'domain', 'www.example.com'],
  ['example.com/watch?v=1', 'domain', 'example.com'],
  ['example.com:443', 'domain', 'example.com'],
  ['“example.com”', 'domain', 'example.com'],
  ['\u200eexample.com\u200b', 'domain', 'example.com'],
  ['r3---sn-a.example.com', 'domain', 'r3---sn-a.example.com'],
  ['163.com', 'domain', '163.com'],
  ['BÜCHER.example', 'domain', 'xn--bcher-kva.example'],
  ['faß.de', 'domain', 'xn--fa-hia.de'],
  ['*.例え。テスト', 'domain', '*.xn--r8jz45g.xn--zckzah'],
  ['203.0.113.7', 'ip', '203.0.113.7'],
  ['203.0.113.7.', 'ip', '203.0.113.7'],
  ['203.0.113.7/32', 'ip', '203.0.113.7'],
  ['203.0.113.7:8080', 'ip', '203.0.113.7'],
  ['http://203.0.113.7/24', 'ip', '203.0.113.7'],
  ['２０３．０．１１３．７', 'ip', '203.0.113.7'],
  ['۲۰۳.۰.١١٣.٧', 'ip', '203.0.113.7'],
  ['203.0.113.77 / 24', 'cidr', '203.0.113.0/24'],
  ['1.2.3.4/0', 'cidr', '0.0.0.0/0'],
  ['2001:0DB8:0000:0000:0000:0000:0000:0010', 'ip', '2001:db8::10'],
  ['[2001:db8::10]', 'ip', '2001:db8::10'],
  ['https://[2001:db8::10]:443/', 'ip', '2001:db8::10'],
  ['[2001:db8::10]/32', 'cidr', '2001:db8::/32'],
  ['::/0', 'cidr', '::/0'],
  ['::ffff:203.0.113.7', 'ip', '203.0.113.7'],
  ['::ffff:cb00:7107/120', 'cidr', '203.0.113.0/24'],
])('reads %j as the %s %s', (text, kind, value) => {
  expect(parseEntry(text)).toEqual({ ok: true, kind, value });
});

test.each([
  [' ', 'empty'],
  ['https://', 'empty'],
  ['10.0.0.0/40', 'prefix_too_long_v4'],
  ['2001:db8::/129', 'prefix_too_long_v6'],
  ['10.0.0.0/', 'bad_prefix'],
  ['10.0.0.0/-1', 'bad_prefix'],
  ['10.0.0.0/255.0.0.0', 'bad_prefix'],
  ['010.0.0.1', 'leading_zero'],
  ['::ffff:010.0.0.1', 'leading_zero'],
  ['1.2.3', 'ipv4_parts'],
  ['10', 'ipv4_parts'],
  ['10/8', 'ipv4_parts'],
  ['0x7f.1', 'ipv4_parts'],
  ['1.2.3.4.5', 'ipv4_parts'],
  ['1.2.3.256', 'ipv4_range'],
  ['2001:db8::1::2', 'bad_ipv6'],
  ['fe80::1%wlan0', 'bad_ipv6'],
  ['::1.2.3.4', 'bad_ipv6'],
  ['10.0.0.1-10.0.0.9', 'dash_range'],
  ['2001:db8::1-2001:db8::9', 'dash_range'],
  ['a.*.com', 'misplaced_wildcard'],
  ['*example.com', 'misplaced_wildcard'],
  ['*', 'misplaced_wildcard'],
  ['192.168.1.*', 'misplaced_wildcard'],
  ['*.1.2.3', 'misplaced_wildcard'],
  ['my_host.example.com', 'bad_character'],
  ['exa mple.com', 'bad_character'],
  ['example.com:http', 'bad_character'],
  ['xn--0.com', 'bad_character'],
  ['-a.com', 'bad_hyphen'],
  ['a..com', 'empty_label'],
  ['*.', 'empty_label'],
  [`${'a'.repeat(64)}.com`, 'label_too_long'],
  [`${'a.'.repeat(126)}com`, 'name_too_long'],
  ['netflix', 'single_label'],
])('refuses %j as %s', (text, problem) => {
  expect(parseEntry(text)).toEqual({ ok: false, problem });
});

test('shows an international name in its own script', () => {
  expect(displayValue('*.xn--bcher-kva.example')).toBe('*.bücher.example');
  expect(displayValue('2001:db8::/32')).toBe('2001:db8::/32');
});

test('whatever it accepts reads back as itself, also as it is shown', () => {
  const scraps = fc.constantFrom(...'019af.:/*[]-@ü。', '::', 'ffff:', '1.2.3.4', 'xn--', '.com');
  const text = fc.oneof(
    fc.string({ unit: scraps }),
    fc.string({ unit: 'grapheme' }).map((label) => `${label}.com`),
    fc.webUrl(),
    fc.tuple(fc.oneof(fc.ipV4Extended(), fc.ipV6()), fc.nat(130)).map((parts) => parts.join('/')),
  );
  fc.assert(
    fc.property(text, (typed) => {
      const entry = parseEntry(typed);
      if (!entry.ok) return;
      expect(parseEntry(entry.value)).toEqual(entry);
      expect(parseEntry(displayValue(entry.value))).toEqual(entry);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
