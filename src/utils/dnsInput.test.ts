import { expect, test } from 'vitest';
import { checkDnsForm, parseDnsServer, parseDotHost } from './dnsInput';

const outcome = (parsed) => (parsed.ok ? parsed.value : parsed.problem);
const check = (fields) =>
  checkDnsForm({ mode: 'custom', first: '', second: '', dotHost: '', fallback: true, ...fields });

test.each([
  [' 192.0.2.53 ', '192.0.2.53'],
  ['192.0.2.53:53', '192.0.2.53'],
  ['[2001:DB8:0::53]', '2001:db8::53'],
  ['10.0.0.1', '10.0.0.1'],
  ['192.0.2', 'ipv4_parts'],
  ['192.0.2.53:5353', 'other_port'],
  ['192.0.2.0/24', 'not_address'],
  ['dns.example', 'not_address'],
  ['cloudflare', 'not_address'],
  ['https://192.0.2.53/dns-query', 'https_unsupported'],
  ...['0.0.0.0', '127.0.0.53', '::1', '::ffff:127.0.0.1', 'fe80::1', '224.0.0.251'].map((text) => [
    text,
    'unusable_server',
  ]),
])('server %j gives %s', (text, expected) => {
  expect(outcome(parseDnsServer(text))).toBe(expected);
});

test.each([
  ['DNS.Example.', 'dns.example'],
  ['tls://dns.example:853', 'dns.example'],
  ['dns.example:443', 'other_port'],
  ['https://dns.example/dns-query', 'https_unsupported'],
  ['*.dns.example', 'not_host_name'],
  ['192.0.2.53', 'not_host_name'],
  ['dns..example', 'empty_label'],
])('TLS name %j gives %s', (text, expected) => {
  expect(outcome(parseDotHost(text))).toBe(expected);
});

test('a form becomes the settings, with a lone second server first', () => {
  expect(check({ second: '192.0.2.53:853', dotHost: 'DNS.example', fallback: false })).toEqual({
    ok: true,
    dns: { mode: 'custom', servers: ['192.0.2.53'], dotHost: 'dns.example', fallback: false },
  });
});

test.each([
  [{ dotHost: 'dns.example' }, { first: 'server_needed' }],
  [{ first: '2001:db8::1', second: '2001:DB8:0::1' }, { second: 'duplicate' }],
  [{ first: '192.0.2.53:853' }, { first: 'other_port' }],
  [
    { first: '1.2.3', dotHost: 'dns' },
    { first: 'ipv4_parts', dotHost: 'single_label' },
  ],
])('the form %j has the problems %j', (fields, problems) => {
  expect(check(fields)).toEqual({ ok: false, problems });
});

test('choosing the carrier always saves, and keeps the valid custom fields', () => {
  expect(check({ mode: 'carrier', first: '192.0.2.53', second: '1.2' })).toEqual({
    ok: true,
    dns: { mode: 'carrier', servers: ['192.0.2.53'], dotHost: null, fallback: true },
  });
});
