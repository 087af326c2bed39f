import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { systemClock } from '../systemClock';
import { GroupKeeper } from './GroupKeeper';
import { Radios } from './Radios';

const GROUP = { name: 'DIRECT-ab-Towline-cdef', passphrase: '2345-6789-abcd', band: 'auto' };
const READY = { state: 'ready', interfaceName: 'p2p-wlan0-0' };
const standing = ({ name, passphrase }) => ({
  name,
  passphrase,
  isOwner: true,
  interfaceName: READY.interfaceName,
});
const refuse = (code) => () => Promise.reject(Object.assign(new Error(), { code }));

/** Android, where a group comes a second after `create` has succeeded. */
function startPhone({ group = null, needsLocation = false, ...switches } = {}) {
  const facts = {
    wifiOn: true,
    locationOn: true,
    cable: false,
    tethered: [],
    mobileDataOn: true,
    mobileNetwork: false,
    mobileHeld: false,
    ...switches,
  };
  let stir;
  const radios = new Radios({
    read: () => ({ ...facts }),
    onChange: (listener) => (stir = listener),
  });
  const android = {
    group,
    describe: vi.fn(async () => android.group),
    create: vi.fn(
      async (name, passphrase) =>
        void setTimeout(() => stir((android.group = standing({ name, passphrase }))), 1000),
    ),
    remove: vi.fn(async () => void setTimeout(() => stir((android.group = null)), 500)),
    release: vi.fn(),
  };
  const keeper = new GroupKeeper(android, radios, systemClock, needsLocation);
  const statuses = [];
  keeper.subscribe((status) => statuses.push(status));
  const after = (seconds) =>
    vi.advanceTimersByTimeAsync(seconds * 1000).then(() => statuses.at(-1));
  return {
    android,
    radios,
    keeper,
    statuses,
    after,
    flip: (change) => stir(Object.assign(facts, change)),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the Wi-Fi Direct group', () => {
  test('is ready only once it stands, and is removed when no longer wanted', async () => {
    const { android, keeper, after } = startPhone();
    keeper.keep(null);
    expect([await after(60), android.describe.mock.calls]).toEqual([undefined, []]);
    keeper.keep(GROUP);
    expect([await after(0.9), await after(60)]).toEqual([{ state: 'starting' }, READY]);
    keeper.keep(null);
    expect([await after(60), android.group, android.create.mock.calls]).toEqual([
      { state: 'off' },
      null,
      [Object.values(GROUP)],
    ]);
    expect(android.release).toHaveBeenCalledOnce();
  });

  test('does not outlive a Stop that comes while it starts', async () => {
    const { android, keeper, after } = startPhone();
    keeper.keep(GROUP);
    await after(0.1);
    keeper.keep(null);
    expect([await after(60), android.group]).toEqual([{ state: 'off' }, null]);
  });

  test('is taken over from an earlier run, and made anew for another passphrase or band', async () => {
    const { android, keeper, after } = startPhone({ group: standing(GROUP) });
    for (const [creations, group] of [
      GROUP,
      { ...GROUP, band: '5ghz' },
      { ...GROUP, band: '5ghz', passphrase: 'another-one' },
    ].entries()) {
      keeper.keep(group);
      expect([await after(5), android.create.mock.calls.length]).toEqual([READY, creations]);
    }
  });

  test('returns after the phone drops it without a word', async () => {
    const { android, keeper, after } = startPhone();
    keeper.keep(GROUP);
    await after(5);
    android.group = null;
    expect([await after(25), android.group]).toEqual([READY, standing(GROUP)]);
  });

  test('replaces another app’s only with the owner’s leave', async () => {
    const { android, keeper, after } = startPhone({
      group: standing({ name: 'DIRECT-tv-Cast', passphrase: '' }),
    });
    keeper.keep(GROUP);
    expect([await after(60), android.remove.mock.calls]).toEqual([
      { state: 'failed', cause: 'other_group' },
      [],
    ]);
    keeper.retry({ replaceOther: true });
    expect(await after(5)).toEqual(READY);
  });

  test('outlasts a busy radio and a call that is never answered, beside a hotspot', async () => {
    const { android, keeper, after } = startPhone({ tethered: ['wlan1'] });
    android.create
      .mockImplementationOnce(refuse('refused'))
      .mockReturnValueOnce(new Promise(() => {}));
    keeper.keep(GROUP);
    expect(await after(10)).toEqual(READY);
  });

  test.each([
    ['wifi_off', { wifiOn: false }],
    ['location_off', { locationOn: false, needsLocation: true }],
    ['hotspot_on', { tethered: ['rndis0', 'swlan0'] }],
    ['band', { band: '5ghz' }],
    ['unsupported', { code: 'unsupported' }],
    ['unknown', { locationOn: false, tethered: ['rndis0'] }],
  ])(
    'names %s as the cause of a failure',
    async (cause, { band = 'auto', code = 'refused', ...switches }) => {
      const { android, keeper, after } = startPhone(switches);
      android.create.mockImplementation(refuse(code));
      keeper.keep({ ...GROUP, band });
      expect(await after(10)).toEqual({ state: 'failed', cause });
    },
  );

  test('comes by itself when Wi-Fi is switched on', async () => {
    const { keeper, after, flip } = startPhone({ wifiOn: false });
    keeper.keep(GROUP);
    await after(1);
    flip({ wifiOn: true });
    expect(await after(2)).toEqual(READY);
  });
});

test('mobile data that rests behind Wi-Fi counts as up, until it fails to come when asked', () => {
  const { radios, flip } = startPhone();
  const heard = [radios.uplink.isUp()];
  radios.uplink.subscribe((up) => heard.push(up));
  for (const change of [
    { mobileHeld: true },
    { cable: true },
    { mobileNetwork: true },
    { mobileNetwork: false, mobileHeld: false, mobileDataOn: false },
  ])
    flip(change);
  expect(heard).toEqual([true, false, true, false]);
});

test('links are accepted on tethered USB interfaces, and never on a hotspot or Bluetooth', () => {
  const { radios } = startPhone({ tethered: ['wlan1', 'ncm0', 'bt-pan', 'rndis0'] });
  expect(radios.usb.status()).toEqual({ cable: true, sharingOn: ['ncm0', 'rndis0'] });
});
