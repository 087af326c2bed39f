import { describe, expect, test } from 'vitest';
import { createFakeServices } from '../../test/fakes';
import { settle, startFakePhone } from '../../test/fakes/phone';
import {
  blockComputer,
  dismissNotice,
  saveLimits,
  saveSettings,
  selectNotices,
  selectSharing,
  startSharing,
  stopSharing,
} from './index';

const stateOf = (phone) => phone.read(selectSharing).state;
const noticesOf = (phone) => phone.read(selectNotices).map(({ kind }) => kind);

async function standingBy() {
  const phone = await startFakePhone();
  const id = await phone.pair();
  await phone.run(saveSettings({ autoStart: true }));
  await phone.run(stopSharing());
  return { phone, id };
}

describe('sharing states', () => {
  test('go from Stopped through Waiting to Active, and back', async () => {
    const phone = await startFakePhone();
    expect([stateOf(phone), phone.engine.config.mode]).toEqual(['stopped', 'off']);
    await phone.run(startSharing());
    expect([stateOf(phone), phone.engine.config.mode]).toEqual(['waiting', 'sharing']);

    const id = await phone.pairAndConnect();
    expect(stateOf(phone)).toBe('active');
    phone.engine.loseLink(id);
    expect(stateOf(phone)).toBe('active');
    phone.engine.close(id, 'link_lost');
    expect(stateOf(phone)).toBe('waiting');

    await phone.run(stopSharing());
    expect([stateOf(phone), phone.engine.config.mode]).toEqual(['stopped', 'off']);
  });

  test('follow the notification and the tile', async () => {
    const phone = await startFakePhone();
    phone.background.request('start');
    expect(stateOf(phone)).toBe('waiting');
    phone.background.request('stop');
    expect(stateOf(phone)).toBe('stopped');
  });

  test('a service that Android restarted shares from the very first config', async () => {
    const services = createFakeServices();
    services.background.request('start');
    const { engine } = await startFakePhone(services);
    const configs = engine.commands.filter(({ type }) => type === 'config');
    expect(configs.map(({ config }) => config.mode)).toEqual(['sharing']);
  });

  test('a busy port and a VPN on the phone are named', async () => {
    const phone = await startFakePhone();
    await phone.run(startSharing());
    phone.engine.emit({ type: 'listener', state: 'port_busy' });
    phone.engine.emit({ type: 'uplinkBlocked', blocked: true });
    expect(noticesOf(phone)).toEqual(['port_busy', 'vpn']);
  });
});

describe('standby', () => {
  test('reads Stopped while service, group and listener stay up', async () => {
    const { phone } = await standingBy();
    expect(phone.read(selectSharing)).toEqual({ state: 'stopped', standby: true, pause: null });
    expect(phone.engine.config.mode).toBe('standby');
    expect(phone.wifiDirect.group).not.toBeNull();
    expect(phone.background.plan).toMatchObject({
      sharing: false,
      startAfterBoot: true,
      holdWakeLocks: false,
    });
  });

  test('starts sharing when a paired computer appears', async () => {
    const { phone, id } = await standingBy();
    phone.engine.emit({ type: 'appeared', computerId: id });
    expect(stateOf(phone)).toBe('waiting');
  });

  test('ignores a computer that appears just after it was switched off', async () => {
    const { phone, id } = await standingBy();
    await phone.run(saveSettings({ autoStart: false }));
    phone.engine.emit({ type: 'appeared', computerId: id });
    expect(phone.engine.config.mode).toBe('off');
  });

  test('returns after a reboot', async () => {
    const { phone } = await standingBy();
    phone.store.close();
    phone.engine.restart();
    await startFakePhone(phone.services);
    expect(phone.engine.config.mode).toBe('standby');
  });

  test('rests while no approved computer could appear', async () => {
    const { phone, id } = await standingBy();
    await phone.run(blockComputer(id));
    expect([phone.background.plan, phone.wifiDirect.group]).toEqual([null, null]);
  });
});

describe('without mobile data', () => {
  test('sharing stops after 60 s, says why, and stays stopped', async () => {
    const phone = await startFakePhone();
    await phone.pairAndConnect();
    phone.uplink.set(false);
    await phone.wait(59_999);
    expect([stateOf(phone), noticesOf(phone)]).toEqual(['active', ['no_uplink']]);

    await phone.wait(1);
    expect(stateOf(phone)).toBe('stopped');
    expect(phone.notifications.posted).toMatchObject([
      { title: 'Sharing stopped', body: expect.stringContaining('no mobile data') },
    ]);
    phone.uplink.set(true);
    expect([stateOf(phone), noticesOf(phone)]).toEqual(['stopped', ['stopped_no_uplink']]);
  });

  test('short gaps do not add up', async () => {
    const phone = await startFakePhone();
    await phone.run(startSharing());
    for (let gap = 0; gap < 3; gap++) {
      phone.uplink.set(false);
      await phone.wait(50_000);
      phone.uplink.set(true);
    }
    await phone.wait(60_000);
    expect(stateOf(phone)).toBe('waiting');
  });

  test('auto-start resumes when data returns, but not after the owner has stopped', async () => {
    const { phone } = await standingBy();
    await phone.run(startSharing());
    phone.uplink.set(false);
    await phone.wait(60_000);
    expect(stateOf(phone)).toBe('stopped');
    phone.uplink.set(true);
    expect(stateOf(phone)).toBe('waiting');

    phone.uplink.set(false);
    await phone.run(stopSharing());
    await phone.wait(60_000);
    phone.uplink.set(true);
    expect(stateOf(phone)).toBe('stopped');
  });
});

describe('the foreground service', () => {
  const textOf = ({ background }) => {
    const { title, body } = background.plan.notification;
    return `${title}: ${body}`.replaceAll('\u00a0', ' ');
  };

  test('shows the computers and the usage of today', async () => {
    const phone = await startFakePhone();
    await phone.run(saveLimits({ dailyBytes: 20e6 }));
    await phone.run(startSharing());
    expect(textOf(phone)).toBe('Waiting for a computer: 0 B used today');

    const id = await phone.pairAndConnect('One');
    await phone.pairAndConnect('Two');
    await phone.download(id, 12.5e6);
    await phone.wait(5_000);
    expect(textOf(phone)).toBe('2 computers connected: 12.5 MB used today');

    await phone.download(id, 12.5e6);
    expect(textOf(phone)).toBe(
      'Paused at the daily limit: 2 computers connected · 20 MB used today',
    );
    await phone.run(stopSharing());
    expect(phone.background.plan).toBeNull();
  });

  test('speaks the language of the phone until the owner picks another', async () => {
    const phone = await startFakePhone(createFakeServices({ info: { locale: 'uk-UA' } }));
    await phone.pairAndConnect('One');
    await phone.pairAndConnect('Two');
    expect(textOf(phone)).toBe('Підключено 2 комп’ютери: За сьогодні: 0 Б');
    await phone.run(saveSettings({ language: 'ru' }));
    expect(textOf(phone)).toBe('Подключено 2 компьютера: За сегодня: 0 Б');
  });

  test('holds wake locks only for computers, and says when the screen stays on', async () => {
    const phone = await startFakePhone();
    await phone.run(saveSettings({ keepScreenOn: true }));
    const id = await phone.pairAndConnect();
    expect(phone.background.plan).toMatchObject({ holdWakeLocks: true, keepScreenOn: true });
    expect(textOf(phone)).toContain('Screen stays on');
    phone.engine.close(id);
    expect(phone.background.plan.holdWakeLocks).toBe(false);
  });

  test('is updated every 5 s under traffic, not every second', async () => {
    const phone = await startFakePhone();
    const id = await phone.pairAndConnect();
    let updates = 0;
    phone.background.onChange = () => updates++;
    for (let second = 0; second < 20; second++) {
      await phone.download(id, 5e6);
      await phone.wait(1_000);
    }
    expect(updates).toBe(4);
  });

  test('a refusal is shown, and it is tried again from the foreground', async () => {
    const phone = await startFakePhone();
    phone.background.refusing = true;
    await phone.run(startSharing());
    expect(noticesOf(phone)).toEqual(['background_refused']);

    phone.background.refusing = false;
    phone.system.foreground();
    await settle();
    expect([noticesOf(phone), phone.background.plan.sharing]).toEqual([[], true]);
  });

  test('advice on battery saving is given while sharing, until it is dismissed for good', async () => {
    const services = createFakeServices();
    Object.assign(services.permissions.grants, { battery: 'denied', notifications: 'blocked' });
    const phone = await startFakePhone(services);
    expect(noticesOf(phone)).toEqual([]);
    await phone.run(startSharing());
    expect(noticesOf(phone)).toEqual(['battery', 'notifications_off']);

    await phone.run(dismissNotice('battery'));
    phone.store.close();
    const reopened = await startFakePhone(services);
    await reopened.run(startSharing());
    expect(noticesOf(reopened)).toEqual(['notifications_off']);
  });
});
