import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { SECOND_SERVER, SERVER, SILENT } from '../../dev/lab/addresses';
import { until } from '../../dev/lab/waiting';
import { saveDns, testLookup } from '../../src/store';
import { TEST_NAME } from '../../src/utils/dnsInput';
import { describeLab, withRules } from '../support/lab';
import { DOT_NAME, startUnbound, UNBOUND_V6 } from '../support/unbound';

const tools = ['unbound', 'openssl', 'dig', 'keytool'];
const javaOptions = [
  '-Djavax.net.ssl.trustStore=/run/trusted',
  '-Djavax.net.ssl.trustStorePassword=trusted',
];

describeLab('DNS', { tools, javaOptions }, (lab) => {
  let phone, computer, stopUnbound;
  const custom = (servers, more) => ({
    mode: 'custom',
    servers,
    dotHost: null,
    fallback: true,
    ...more,
  });
  const dig = async (args, machine = computer) =>
    (await machine.spawn('dig', ['+time=15', '+tries=1', ...args.split(' ')])).stdout;
  const tryOut = (dns) => phone.command(testLookup({ name: TEST_NAME, dns }));

  async function use(dns) {
    await phone.command(saveDns(dns));
    await phone.counted();
  }

  /** Only the carrier's server knows example.test, and only unbound knows zone.test. */
  async function lookUpNew(domain) {
    const output = await dig(`${randomUUID()}.any.${domain}`);
    return {
      status: /status: (\w+)/.exec(output)?.[1],
      millis: Number(/time: (\d+)/.exec(output)?.[1]),
    };
  }

  beforeAll(async () => {
    ({ phone } = lab);
    stopUnbound = await startUnbound(lab.internet);
    copyFileSync(lab.internet.path('/run/dot.pem'), phone.path('/run/dot.pem'));
    await phone.sh(
      'keytool -importcert -noprompt -file /run/dot.pem -keystore /run/trusted -storepass trusted',
    );
    computer = await lab.addConnectedComputer();
  });

  describe.each([
    ['UDP', custom([SECOND_SERVER])],
    ['IPv6', custom([UNBOUND_V6])],
    ['TLS', custom([SECOND_SERVER], { dotHost: DOT_NAME, fallback: false })],
  ])('with a custom server over %s', (_, dns) => {
    beforeAll(async () => {
      await use(dns);
      await until('the server', async () => (await lookUpNew('zone.test')).status === 'NOERROR');
    });

    test('each kind of record is the same as from the server itself', async () => {
      const essence = (output) => [
        /status: \w+/.exec(output)[0],
        ...output.match(/^[^;\s].*/gm).map((line) => line.replace(/\s+\d+\s+IN/, '')),
      ];
      const questions = [
        '_sip._udp.zone.test SRV',
        'zone.test TXT',
        '-x 1.0.2.11',
        '. SOA',
        'zone.test HTTPS',
        'zone.test MX',
        'zone.test TYPE4660',
        'a.alias.zone.test',
        'absent.test',
      ];
      for (const question of questions)
        expect(essence(await dig(question))).toEqual(
          essence(await dig(`@${SECOND_SERVER} ${question}`, lab.internet)),
        );
    });

    test('an answer of 3 KB is truncated when it must be, and whole over TCP', async () => {
      for (const size of ['+noedns', '+bufsize=1232'])
        expect(await dig(`+ignore ${size} big.zone.test TXT`)).toMatch(/flags: qr tc.*ANSWER: 0/);
      for (const way of ['+tcp', '+noedns', '+ignore +bufsize=4096'])
        expect((await dig(`+short ${way} big.zone.test TXT`)).match(/x/g)).toHaveLength(3000);
    });

    test('Test gives the answer, the server and the time', async () => {
      expect(await tryOut(dns)).toEqual({
        ok: true,
        addresses: [SECOND_SERVER],
        server: dns.servers[0],
        encrypted: dns.dotHost !== null,
        millis: expect.any(Number),
      });
    });
  });

  test('over TLS, lookups share one connection and none leaves in the clear', async () => {
    await use(custom([SECOND_SERVER], { dotHost: DOT_NAME }));
    await lookUpNew('zone.test');
    await withRules(
      phone,
      'output',
      'tcp dport 853 tcp flags syn counter; meta l4proto { tcp, udp } th dport 53 counter',
      async (seen) => {
        for (let count = 0; count < 5; count++)
          expect((await lookUpNew('zone.test')).status).toBe('NOERROR');
        expect(await seen()).toBe(0);
      },
    );
  });

  test('a certificate for another name is refused', async () => {
    const dns = custom([SECOND_SERVER], { dotHost: 'other.zone.test', fallback: false });
    expect(await tryOut(dns)).toEqual({ ok: false, cause: 'certificate' });
    await use(dns);
    expect((await lookUpNew('zone.test')).status).toBe('SERVFAIL');
  });

  test('acceptance 10: with an unreachable custom server, the carrier answers and Home says so', async () => {
    await use(custom([SILENT]));
    const first = await lookUpNew('example.test');
    expect([first.status, first.millis >= 2900]).toEqual(['NOERROR', true]);
    await expect.poll(() => phone.notices).toContain('dns_fallback');
    expect((await lookUpNew('example.test')).millis).toBeLessThan(2900);
  });

  test('with fallback forbidden, the carrier is never asked', async () => {
    await use(custom([SILENT], { fallback: false }));
    await withRules(phone, 'output', `ip daddr ${SERVER} counter`, async (seen) => {
      expect([(await lookUpNew('example.test')).status, await seen()]).toEqual(['SERVFAIL', 0]);
    });
    await expect.poll(() => phone.notices).toContain('dns_failing');
  });

  test('the second server takes over from a silent first, then the carrier, until they return', async () => {
    await use(custom([SILENT, SECOND_SERVER]));
    const first = await lookUpNew('zone.test');
    expect([first.status, first.millis < 2900, phone.notices]).toEqual(['NOERROR', true, []]);

    await stopUnbound();
    expect((await lookUpNew('example.test')).status).toBe('NOERROR');
    await expect.poll(() => phone.notices).toEqual(['dns_fallback']);

    stopUnbound = await startUnbound(lab.internet);
    await expect.poll(() => lookUpNew('zone.test')).toMatchObject({ status: 'NOERROR' });
    await expect.poll(() => phone.notices).toEqual([]);
  });

  test('a new carrier server is used as soon as the network names it', async () => {
    await use({ ...custom([]), mode: 'carrier' });
    expect((await lookUpNew('zone.test')).status).toBe('NXDOMAIN');
    await phone.setMobileData({ dns: [SECOND_SERVER] });
    expect((await lookUpNew('zone.test')).status).toBe('NOERROR');
  });
});
