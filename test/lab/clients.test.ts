import { writeFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE, SERVER } from '../../dev/lab/addresses';
import { openPage } from '../../dev/lab/browser';
import { startWireGuard, WIREGUARD_CLIENT } from '../../dev/lab/wireguard';
import { describeLab, downloads, seenAs, uploads, withRules } from '../support/lab';

const tools = [
  'openssl',
  'ssh',
  'sshd',
  'git',
  'chromium',
  'turnserver',
  'wireguard-go',
  'wg',
  'ss',
];

describeLab('real programs', { tools }, (lab) => {
  let computer, internet;

  async function serve(port, command) {
    void internet.spawn('sh', ['-c', command]);
    await expect.poll(() => internet.sh(`ss -Hlntu sport ${port}`)).not.toBe('');
  }

  beforeAll(async () => {
    ({ internet } = lab);
    computer = await lab.addConnectedComputer();
    await internet.sh('mkdir /run/site; head -c 20000000 /dev/urandom >/run/site/big');
  });

  test('curl fetches over TLS', async () => {
    const certificate = await internet.sh(
      'cd /run; openssl req -x509 -newkey ed25519 -nodes -subj /CN=example.test -keyout key.pem | tee certificate.pem',
    );
    await serve(
      443,
      'cd /run/site; openssl s_server -WWW -port 443 -key ../key.pem -cert ../certificate.pem',
    );
    writeFileSync(computer.path('/run/trusted.pem'), certificate);
    expect(
      await computer.sh('curl -s --cacert /run/trusted.pem https://example.test/big | sha256sum'),
    ).toBe(await internet.sh('sha256sum </run/site/big'));
  });

  test('ssh runs a command, and git clones and pushes over it', async () => {
    writeFileSync(
      internet.path('/run/allowed'),
      await computer.sh('ssh-keygen -qt ed25519 -N "" -f /run/key; cat /run/key.pub'),
    );
    const git = 'git -c user.name=Lab -c user.email=lab@example.test';
    await internet.sh(
      `mkdir /run/sshd; ssh-keygen -qt ed25519 -N "" -f /run/host; cd /run/site; git init -q; git add big; ${git} commit -qm big`,
    );
    await serve(
      22,
      'exec $(command -v sshd) -D -f /dev/null -h /run/host -o AuthorizedKeysFile=/run/allowed -o StrictModes=no',
    );
    const ssh =
      'ssh -F none -i /run/key -o StrictHostKeyChecking=no -o UserKnownHostsFile=/run/known';
    expect(await computer.sh(`${ssh} ${SERVER} printenv SSH_CLIENT`)).toContain(MOBILE);

    const pushed =
      await computer.sh(`export GIT_SSH_COMMAND='${ssh}'; git clone -q example.test:/run/site /run/clone; cd /run/clone
      head -c 5000000 /dev/urandom >more; git add more; ${git} commit -qm more; git push -q origin HEAD:refs/heads/more; git rev-parse HEAD`);
    expect(await internet.sh('cd /run/site; git fsck --no-progress; git rev-parse more')).toBe(
      pushed,
    );
  });

  test('Chromium loads a page, and holds a WebRTC data channel that it found through STUN', async () => {
    // The other browser must answer from the address that it announces.
    await internet.ip(
      'route add default dev carrier0',
      `route add ${MOBILE} dev carrier0 src ${SERVER}`,
    );
    await serve(
      3478,
      `turnserver -n --stun-only --no-cli --no-tls --no-dtls -L ${SERVER} --log-file stdout --pidfile /run/turn.pid --db /run/turn.db`,
    );
    const pages = await Promise.all([
      openPage(computer, 'http://example.test/'),
      openPage(internet, `http://${SERVER}/`),
    ]);
    const [caller, callee] = pages;
    expect(await caller.title()).toBe('Towline lab');

    const negotiate = async ([server, offer]) => {
      const peer = (globalThis.peer = new globalThis.RTCPeerConnection({
        iceServers: [{ urls: `stun:${server}` }],
      }));
      globalThis.channel = peer.createDataChannel('echo', { negotiated: true, id: 0 });
      if (offer) {
        globalThis.channel.onmessage = ({ data, target }) => target.send(data);
        await peer.setRemoteDescription(offer);
      }
      const found = new Promise(
        (resolve) =>
          (peer.onicecandidate = ({ candidate }) => candidate?.type === 'srflx' && resolve()),
      );
      await peer.setLocalDescription();
      await found;
      return peer.localDescription.toJSON();
    };
    const offer = await caller.evaluate(negotiate, [SERVER]);
    expect(offer.sdp).toMatch(new RegExp(`${MOBILE} \\d+ typ srflx`));
    const echoed = await caller.evaluate(
      async (answer) => {
        const { peer, channel } = globalThis;
        await Promise.all([
          new Promise((resolve) => (channel.onopen = resolve)),
          peer.setRemoteDescription(answer),
        ]);
        let length = 0;
        for (let round = 0; round < 50; round++) {
          channel.send('x'.repeat(20_000));
          length += (await new Promise((resolve) => (channel.onmessage = resolve))).data.length;
          await new Promise((resolve) => setTimeout(resolve, 100));
        }
        return length;
      },
      await callee.evaluate(negotiate, [SERVER, offer]),
    );
    expect(echoed).toBe(1e6);
    await Promise.all(pages.map((page) => page.context().browser().close()));
  });

  test('WireGuard takes the default route at its default MTU, over an uplink that drops fragments', async () => {
    const fragments = 'ip frag-off & 0x3fff != 0 drop';
    await startWireGuard(computer, internet, SERVER);
    await withRules(internet, 'prerouting', fragments, () =>
      withRules(lab.phone, 'prerouting', fragments, async () => {
        expect(await seenAs(computer)).toBe(WIREGUARD_CLIENT);
        expect([await downloads(computer, 20e6), await uploads(computer, 20e6)]).toEqual([
          true,
          true,
        ]);
      }),
    );
    expect(computer.said).not.toMatch(/lost/);
  });
});
