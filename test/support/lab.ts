import { afterAll, beforeAll, expect } from 'vitest';
import { LAB_TOOLS, startLab } from '../../dev/lab';
import { SERVER } from '../../dev/lab/addresses';
import { patternSha256 } from '../../dev/lab/pattern';
import { describeWith } from './needs';

/**
 * A suite with one lab, which is filled in before its tests and hooks run. `tools` names the
 * programs that the suite runs, and the other options go to `startLab`.
 */
export function describeLab(name, { tools = [], env = [], ...options }, suite) {
  describeWith({ root: true, tools: [...LAB_TOOLS, 'curl', 'nft', ...tools], env }, name, () => {
    const lab = {};
    beforeAll(async () => void Object.assign(lab, await startLab(options)));
    afterAll(async () => {
      await lab.stop?.();
      expect(lab.phone?.host.output(), 'the faults that the engine logged').toBeFalsy();
    });
    suite(lab);
  });
}

const urlOf = (host, page) => `http://${host.includes(':') ? `[${host}]` : host}/${page}`;

/** The address that the server sees, or null when it cannot be reached. */
export async function seenAs(machine, host = SERVER, { seconds = 20, family = [] } = {}) {
  const { failed, stdout } = await machine.spawn('curl', [
    '-s',
    ...family,
    '-m',
    String(seconds),
    urlOf(host, 'whoami'),
  ]);
  return failed ? null : stdout;
}

/** Whether a download arrived whole. */
export async function downloads(machine, size, host = SERVER) {
  const { stdout } = await machine.run('sh', [
    '-c',
    `curl -s -m 180 '${urlOf(host, `bytes/${size}`)}' | sha256sum`,
  ]);
  return stdout.startsWith(patternSha256(size));
}

/** Whether an upload of fresh random bytes arrived whole. */
export async function uploads(machine, size, host = SERVER) {
  const hashes = await machine.sh(`file=$(mktemp -p /run); head -c ${size} /dev/urandom >$file
    curl -s -m 180 -T $file '${urlOf(host, 'sha256')}' || true; echo; sha256sum <$file; rm $file`);
  return /^(\w{64})\n\1/.test(hashes);
}

export const statusOf = async (computer) =>
  JSON.parse((await computer.towline(['status', '--json'])).stdout);

/** Everything about a computer's network that the companion may touch. */
export const networkOf = (computer) =>
  computer.sh(`for family in -4 -6; do ip $family route show table all | grep -v 'table local'; ip $family rule; done
    ip -o link | grep -o '^[0-9]*: [a-z0-9]*\\|group [a-z0-9]*'; cat /etc/resolv.conf /proc/sys/net/ipv6/conf/*/accept_ra_defrtr`);

/** Applies nftables rules at one of a machine's hooks while `during` runs. */
export async function withRules(machine, hook, rules, during) {
  await machine.nft(
    `table inet ${hook}_rules { chain rules { type filter hook ${hook} priority -450; ${rules}; }; }`,
  );
  const counted = async () => {
    const counters = (await machine.sh(`nft list table inet ${hook}_rules`)).matchAll(
      /packets \d+ bytes (\d+)/g,
    );
    return [...counters].reduce((sum, [, bytes]) => sum + Number(bytes), 0);
  };
  try {
    return await during(counted);
  } finally {
    await machine.nft(`delete table inet ${hook}_rules`);
  }
}
