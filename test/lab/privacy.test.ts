import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { SECOND_SERVER, SERVER, SERVER_V6, SILENT } from '../../dev/lab/addresses';
import { exportSettings, retrySave, saveDns, testLookup, updateComputer } from '../../src/store';
import { describeLab, seenAs } from '../support/lab';

describeLab('privacy', { tools: ['dig', 'ping'] }, (lab) => {
  const secret = randomUUID().slice(0, 13);
  const visited = new RegExp([secret, SERVER, SECOND_SERVER, SILENT, '2001:db8:[:0]+10'].join('|'));
  const events = [];
  let phone, computer;

  /** The places in which a visited name or address stands. */
  async function search() {
    await phone.counted();
    await phone.command(retrySave());
    await phone.command(exportSettings());
    const { system, storage, keystore, notifications, background } = phone.services;
    const filesOf = (machine) =>
      machine.sh('find /var/lib /run -path /run/netns -prune -o -type f -print -exec cat {} +');
    const places = {
      export: system.shared,
      storage: storage.dump(),
      keychain: keystore.dump(),
      state: phone.state,
      notifications: [notifications.posted, background.plan],
      bridge: events,
      'engine log': phone.host.output(),
      'phone files': await filesOf(phone),
      'companion output': [computer.said, (await computer.towline(['status', '--json'])).stdout],
      'companion files': await filesOf(computer),
    };
    return Object.keys(places).filter((place) => visited.test(JSON.stringify(places[place])));
  }

  beforeAll(async () => {
    ({ phone } = lab);
    phone.host.engine.subscribe((event) => events.push(event));
    computer = await lab.addConnectedComputer();
  });

  test('acceptance 11: after browsing, failures included, no visited name or address is anywhere', async () => {
    for (const host of [`${secret}.example.test`, SECOND_SERVER, SERVER_V6])
      expect(await seenAs(computer, host)).not.toBeNull();
    const broken = {
      mode: 'custom',
      servers: ['198.51.100.1'],
      dotHost: 'dns.invalid.test',
      fallback: true,
    };
    await phone.command(saveDns(broken));
    await phone.command(testLookup({ name: `${secret}.example.test`, dns: broken }));
    await computer.sh(`set +e; curl ${secret}.invalid; curl ${secret}.example.test:81; curl -m 1 ${SILENT}; ping -c1 ${SERVER}
      dig +tcp ${secret}.example.test TXT; dig +opcode=5 ${secret}.example.test; echo 'not DNS: ${secret}' >/dev/udp/10.47.80.1/53`);
    expect(await search()).toEqual([]);
    await computer.disconnect();
    expect(await search()).toEqual([]);
  });

  test('the search finds a planted one', async () => {
    await phone.command(updateComputer({ id: computer.id, changes: { name: secret } }));
    await computer.sh(`echo ${SERVER} >/etc/planted`);
    expect(await search()).toEqual(['export', 'storage', 'state', 'companion files']);
  });
});
