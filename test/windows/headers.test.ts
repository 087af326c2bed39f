import { execa } from 'execa';
import koffi from 'koffi';
import { expect, test } from 'vitest';
import * as filtering from '../../companion/windows/api/filtering';
import * as ipHelper from '../../companion/windows/api/ipHelper';
import * as services from '../../companion/windows/api/services';
import * as system from '../../companion/windows/api/system';
import { ALIASES, GUID } from '../../companion/windows/api/types';
import * as wlan from '../../companion/windows/api/wlan';
import { describeWith } from '../support/needs';

const COMPILER = 'x86_64-w64-mingw32-gcc';
const HEADERS = `winsock2 ws2tcpip windows iphlpapi fwpmu wlanapi aclapi sddl shellapi shlobj
  userenv wincrypt wtsapi32 stddef`.split(/\s+/);

/** Debian 12's headers lack these, so they rest on Microsoft's reference alone. */
const NOT_IN_HEADERS =
  /^(DNS_|WCM_|wcm_|FWPM_SESSION_FLAG_|WLAN_API_|ERROR_NDIS_)|\b(SetInterfaceDnsSettings|DnsFlushResolverCache|WcmSetProperty|RtlMoveMemory)\(/;

const declared = [filtering, ipHelper, services, system, wlan, { GUID }]
  .flatMap((module) => Object.entries(module))
  .filter(([name]) => !NOT_IN_HEADERS.test(name));

const claim = (fact) => `_Static_assert(${fact}, "${fact}");`;

async function errorsIn(lines) {
  const input = [...HEADERS.map((name) => `#include <${name}.h>`), ...lines].join('\n');
  const args = ['-fsyntax-only', '-w', '-D_WIN32_WINNT=0x0A00', '-xc', '-'];
  const { stderr, failed } = await execa(COMPILER, args, { input, reject: false });
  return failed ? stderr : null;
}

function* memberClaims(struct, type, path = [], base = 0) {
  for (const { name, offset, type: member } of Object.values(type.members ?? {})) {
    if (name.startsWith('_')) continue;
    const inner = name === 'Anonymous' ? path : [...path, name];
    if (inner !== path) {
      yield claim(`offsetof(${struct}, ${inner.join('.')}) == ${base + offset}`);
      yield claim(`sizeof(((${struct} *)0)->${inner.join('.')}) == ${member.size}`);
    }
    yield* memberClaims(struct, member, inner, base + offset);
  }
}

describeWith({ tools: [COMPILER] }, "the Windows declarations, against mingw's headers", () => {
  test('every structure has the same size, and each member the same place and size', async () => {
    const claims = declared
      .filter(([, value]) => value.members)
      .flatMap(([name, type]) => [
        claim(`sizeof(${name}) == ${type.size}`),
        ...memberClaims(name, type),
      ]);
    expect(claims.length).toBeGreaterThan(300);
    expect(await errorsIn(claims)).toBeNull();
  });

  test('every type name has the same size', async () => {
    const names = Object.values(ALIASES).flat();
    expect(
      await errorsIn(names.map((name) => claim(`sizeof(${name}) == ${koffi.sizeof(name)}`))),
    ).toBeNull();
  });

  test('every constant has the same value', async () => {
    const casts = { number: 'DWORD', bigint: 'UINT64' };
    const claims = declared
      .filter(([, value]) => (typeof value) in casts)
      .map(([name, value]) => claim(`(${casts[typeof value]})(${name}) == ${value}ull`));
    expect(claims.length).toBeGreaterThan(80);
    expect(await errorsIn(claims)).toBeNull();
  });

  test('every call has the same prototype', async () => {
    const prototypes = declared
      .flatMap(([, value]) => (Array.isArray(value) ? value : []))
      .filter((prototype) => !NOT_IN_HEADERS.test(prototype));
    // Naming the call first proves that the headers declare it. C then refuses a second
    // declaration that differs.
    const lines = prototypes.flatMap((prototype) => [
      claim(`sizeof(&${/(\w+)\(/.exec(prototype)[1]})`),
      `${prototype};`,
    ]);
    expect(prototypes.length).toBeGreaterThan(60);
    expect(await errorsIn(lines)).toBeNull();
  });

  test('a wrong claim or prototype would be noticed', async () => {
    const errors = await errorsIn([claim('sizeof(GUID) == 12'), 'BOOL SetEvent(DWORD event);']);
    expect(errors).toMatch(/sizeof\(GUID\)[^]*SetEvent/);
  });
});
