import { beforeAll, expect, test } from 'vitest';
import { CARRIER, MOBILE, SERVER, SERVER_V6 } from '../../dev/lab/addresses';
import { wireOwnNetwork } from '../../dev/lab/wiring';
import { describeLab, downloads, seenAs, uploads, withRules } from '../support/lab';

describeLab('mobile data without IPv6', { ipv6: false, tools: ['dig', 'ping'] }, (lab) => {
  let phone, computer;
  beforeAll(async () => {
    ({ phone } = lab);
    computer = await lab.addConnectedComputer({ ownNetwork: true });
  });

  test('IPv6 fails at once and does not escape, so dual-stack clients use IPv4', async () => {
    expect((await computer.spawn('curl', ['-m', '5', `http://[${SERVER_V6}]/`])).exitCode).toBe(7);
    expect(
      await computer.sh(
        `curl -s --resolve 'example.test:80:[${SERVER_V6}],${SERVER}' example.test/whoami`,
      ),
    ).toBe(MOBILE);
    expect(await computer.sh('ip -6 address show dev towline0 scope global')).toBe('');
  });

  test('TCP, UDP, DNS and ping stay on it when the phone’s default network flips', async () => {
    await wireOwnNetwork(phone, lab.internet, 9);
    await phone.ip(
      `route delete default via ${CARRIER}`,
      `route add default via ${CARRIER} metric 900`,
    );
    expect(await seenAs(phone)).not.toBe(MOBILE);
    await withRules(
      phone,
      'output',
      'oifname eth0 meta nfproto ipv4 tcp flags syn counter; oifname eth0 ip protocol != tcp counter',
      async (strayed) => {
        expect(await seenAs(computer, 'flipped.example.test')).toBe(MOBILE);
        expect(await computer.probes.echoDatagrams(SERVER, [100])).toEqual([true]);
        await computer.run('ping', ['-c1', SERVER]);
        expect(await strayed()).toBe(0);
      },
    );
  });

  test('under a VPN on the phone nothing leaves, and both sides name the cause', async () => {
    await phone.setMobileData({ vpn: true });
    await expect.poll(() => phone.notices).toContain('vpn');
    expect(await seenAs(computer)).toBeNull();
    await expect.poll(() => computer.said).toMatch(/VPN/);
    await phone.setMobileData({ vpn: false });
    await expect.poll(() => seenAs(computer)).toBe(MOBILE);
  });

  test('when it goes and returns with a new address, dead flows fail promptly and new ones work', async () => {
    const { group } = await computer.probes.open();
    const newcomer = await lab.addComputer();
    await newcomer.pair();
    await phone.setMobileData(null);
    expect(await newcomer.towline(['connect', '--no-wait'])).toMatchObject({
      exitCode: 6,
      stderr: expect.stringMatching(/mobile data/),
    });
    expect(await computer.probes.echo(group)).toBe(0);

    const address = '198.51.100.77';
    await phone.ip(
      'address flush dev rmnet0',
      `address add ${address}/24 dev rmnet0`,
      `route add default via ${CARRIER}`,
    );
    await phone.setMobileData({ id: 2, addresses: [address] });
    await expect.poll(() => seenAs(computer)).toBe(address);
  });

  test.each([1500, 1280])(
    'a container with MTU 1500 behind the computer’s NAT moves data over an uplink of MTU %i',
    async (mtu) => {
      await Promise.all([
        phone.ip(`link set rmnet0 mtu ${mtu}`),
        lab.internet.ip(`link set carrier0 mtu ${mtu}`),
        phone.setMobileData({ mtu }),
      ]);
      await expect
        .poll(() => computer.sh('ip link show towline0'))
        .toContain(`mtu ${Math.min(mtu, 1400)}`);
      const container = await lab.addMachine(`box${mtu}`);
      const subnet = `172.17.${mtu % 256}`;
      await computer.ip(
        `link add box${mtu} up type veth peer name eth0 netns ${container.namespace}`,
        `address add ${subnet}.1/24 dev box${mtu}`,
      );
      await container.ip(
        'link set eth0 up',
        `address add ${subnet}.2/24 dev eth0`,
        `route add default via ${subnet}.1`,
      );
      await computer.masquerade('towline0');
      expect([await downloads(container, 30e6), await uploads(container, 30e6)]).toEqual([
        true,
        true,
      ]);
    },
  );
});
