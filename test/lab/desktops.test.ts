import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { GATEWAY, MOBILE } from '../../dev/lab/addresses';
import { printed } from '../../dev/lab/waiting';
import { describeLab, seenAs, withRules } from '../support/lab';

const tools = [
  'dbus-daemon',
  'NetworkManager',
  'nmcli',
  'dnsmasq',
  'systemd-resolved',
  'resolvectl',
];

const BUS = `<busconfig>
  <type>system</type>
  <listen>unix:path=/run/dbus/system_bus_socket</listen>
  <policy context="default">
    <allow user="*"/><allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>
  </policy>
</busconfig>`;

describeLab('Linux desktops', { tools, forwarding: true }, (lab) => {
  const outputOf = async (machine, line) => (await machine.spawn('sh', ['-c', line])).stdout;
  let names = 0;
  const browse = (computer) =>
    seenAs(computer, `page${++names}.example.test`, { family: ['-4'], seconds: 5 });

  async function startBus(computer) {
    writeFileSync(computer.path('/run/bus.conf'), BUS);
    await computer.sh(
      'mkdir /run/dbus; dbus-uuidgen >/etc/machine-id; mount -o remount,bind,ro /sys',
    );
    await printed(
      computer.spawn('dbus-daemon', ['--config-file=/run/bus.conf', '--print-address']),
      /unix:/,
    );
  }

  async function startResolved(computer) {
    await computer.sh(`getent passwd systemd-resolve || useradd --system --no-log-init systemd-resolve
      mkdir -p /run/systemd; ln -sf /run/systemd/resolve/stub-resolv.conf /etc/resolv.conf`);
    void computer.spawn('systemd-resolved');
    await expect.poll(() => outputOf(computer, 'resolvectl dns')).toContain('Global');
  }

  /** Lets NetworkManager lease the cable's address from the phone. */
  async function startNetworkManager(computer, dns) {
    const {
      phone: { device },
      computerAddress,
    } = computer.usb;
    void lab.phone.spawn('dnsmasq', [
      '-d',
      '-C',
      '/dev/null',
      '-z',
      '-i',
      device,
      '-I',
      'lo',
      '-9',
      '--no-ping',
      '-S',
      '203.0.113.10',
      '-F',
      `${computerAddress},${computerAddress}`,
    ]);
    await computer.ip('address flush dev usb0');
    const settings = `[main]\nplugins=keyfile\nauth-polkit=false\nno-auto-default=*\nhostname-mode=none\ndns=${dns}\n[keyfile]\nunmanaged-devices=interface-name:eth0\n`;
    writeFileSync(computer.path('/etc/NetworkManager/NetworkManager.conf'), settings);
    void computer.spawn('NetworkManager', ['--no-daemon']);
    await expect
      .poll(() => outputOf(computer, 'nmcli -g DEVICE,STATE device'))
      .toMatch(/usb0:(dis)?connected/);
    await computer.sh(
      'nmcli connection add type ethernet ifname usb0 con-name cable ipv6.method link-local; nmcli connection up cable',
    );
  }

  /** Whether a lookup and a page go through Towline, with nothing sent any other way. */
  const staysInTunnel = (computer) =>
    withRules(
      computer,
      'output',
      'oifname != { lo, towline0 } meta l4proto { tcp, udp } th dport { 53, 80 } counter',
      async (escaped) => (await browse(computer)) === MOBILE && (await escaped()) === 0,
    );

  test('a plain resolv.conf names only the phone, also after DHCP rewrites it', async () => {
    const computer = await lab.addConnectedComputer({ ownNetwork: true });
    expect(await staysInTunnel(computer)).toBe(true);
    const rewritten = 'search home.test\nnameserver 203.0.113.10';
    await computer.sh(`echo '${rewritten}' >/etc/resolv.new; mv /etc/resolv.new /etc/resolv.conf`);
    await expect
      .poll(() => computer.sh('grep ^nameserver /etc/resolv.conf'))
      .toBe(`nameserver ${GATEWAY}`);
    await computer.disconnect();
    expect(await computer.sh('cat /etc/resolv.conf')).toBe(rewritten);
  });

  test('systemd-resolved asks only the phone, and its own servers again afterwards', async () => {
    const computer = await lab.addComputer({ link: 'usb', ownNetwork: true });
    await startBus(computer);
    await startResolved(computer);
    await computer.sh(
      `resolvectl dns eth0 203.0.113.10; resolvectl dns usb0 ${computer.usb.phoneAddress}`,
    );
    const settings = () =>
      computer.sh('resolvectl dns; resolvectl domain; resolvectl default-route');
    const original = await settings();
    await computer.pair();
    await computer.connect();
    expect(await staysInTunnel(computer)).toBe(true);
    await computer.disconnect();
    await expect.poll(settings).toBe(original);
    expect(await browse(computer)).toBe(computer.own.address);
  });

  test.each(['default', 'systemd-resolved'])(
    'NetworkManager with dns=%s sees a metered connection, and gets its link back',
    async (dns) => {
      const computer = await lab.addComputer({ link: 'usb' });
      await startBus(computer);
      if (dns !== 'default') await startResolved(computer);
      await startNetworkManager(computer, dns);
      await computer.pair();

      for (const ending of ['SIGKILL', 'SIGINT']) {
        await computer.connect();
        await expect.poll(() => outputOf(computer, 'nmcli -g STATE general')).toBe('connected');
        expect(
          await computer.sh(
            'busctl get-property org.freedesktop.NetworkManager /org/freedesktop/NetworkManager org.freedesktop.NetworkManager Metered',
          ),
        ).toBe('u 1');
        await expect.poll(() => staysInTunnel(computer)).toBe(true);
        expect(await computer.sh('ip route show default dev usb0')).toBe('');
        computer.companion.kill(ending);
        await computer.companion;
      }

      await expect.poll(() => computer.sh('ip route show default')).toContain('dev usb0');
      expect(await computer.sh('nmcli -g NAME connection')).not.toMatch(/towline/i);
      await expect.poll(() => browse(computer)).toBe(MOBILE);
    },
  );
});
