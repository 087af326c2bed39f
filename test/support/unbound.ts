import { writeFileSync } from 'node:fs';
import { SECOND_SERVER, SERVER, SERVER_V6 } from '../../dev/lab/addresses';
import { printed } from '../../dev/lab/waiting';

export const DOT_NAME = 'dns.zone.test';
export const UNBOUND_V6 = '2001:db8::53';

const ZONE = `$ORIGIN .
$TTL 300
. SOA ns.zone.test. admin.zone.test. 1 3600 600 86400 60
. NS ns.zone.test.
example.com. A ${SECOND_SERVER}
zone.test. A ${SECOND_SERVER}
zone.test. MX 10 mail.zone.test.
zone.test. TXT "first" "second"
zone.test. HTTPS 1 . alpn=h2,h3 ipv4hint=${SECOND_SERVER}
zone.test. TYPE4660 \\# 3 010203
_sip._udp.zone.test. SRV 1 2 5060 zone.test.
11.2.0.1.in-addr.arpa. PTR zone.test.
*.any.zone.test. A ${SECOND_SERVER}
*.alias.zone.test. CNAME edge.cdn.test.
edge.cdn.test. A ${SERVER}
edge.cdn.test. AAAA ${SERVER_V6}
big.zone.test. TXT ${`"${'x'.repeat(250)}" `.repeat(12)}
`;

/** Debian's unbound on the internet's second address, with plain DNS and DNS-over-TLS. Gives what stops it. */
export async function startUnbound(internet) {
  writeFileSync(internet.path('/run/zone'), ZONE);
  writeFileSync(
    internet.path('/run/unbound.conf'),
    `server:
      ${[SECOND_SERVER, UNBOUND_V6].flatMap((address) => [53, 853].map((port) => `interface: ${address}@${port}`)).join('\n')}
      ip-freebind: yes
      access-control: 0.0.0.0/0 allow
      access-control: ::/0 allow
      tls-service-key: /run/dot.key
      tls-service-pem: /run/dot.pem
      module-config: iterator
      local-zone: test. nodefault
      username: ""
      chroot: ""
      pidfile: ""
      use-syslog: no
    auth-zone:
      name: .
      zonefile: /run/zone
      for-downstream: no\n`,
  );
  await internet.sh(`ip address replace ${UNBOUND_V6} dev lo; cd /run; [ -f dot.pem ] ||
    openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=${DOT_NAME} -addext subjectAltName=DNS:${DOT_NAME} -keyout dot.key -out dot.pem`);
  const program = internet.spawn('unbound', ['-d', '-c', '/run/unbound.conf']);
  await printed(program, /start of service/);
  return async () => {
    program.kill();
    await program;
  };
}
