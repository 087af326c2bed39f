import { afterEach, describe, expect, test, vi } from 'vitest';
import { createFakeServices, ManualClock } from '../../test/fakes';
import { settle, startFakePhone } from '../../test/fakes/phone';
import {
  forgetComputer,
  resetUsage,
  saveLimits,
  selectAllowances,
  selectComputer,
  selectCycleDays,
  selectSharing,
  selectUsageSummary,
  updateComputer,
} from './index';

const MB = 1e6;
const HOUR = 3_600_000;

async function connectedAt(time) {
  const phone = await startFakePhone(createFakeServices({ clock: new ManualClock(time) }));
  const id = await phone.pairAndConnect();
  return { phone, id, use: (megabytes) => phone.download(id, megabytes * MB) };
}

const totalsOf = (phone) =>
  Object.values(phone.read(selectAllowances)).map(({ used }) => used / MB);
const stateOf = (phone) => phone.read(selectSharing).state;
const warningsOf = (phone) => phone.notifications.posted.map(({ title }) => title);

afterEach(() => vi.unstubAllEnvs());

describe('counting', () => {
  test('turns the day at midnight, and the month on the reset day', async () => {
    const { phone, use } = await connectedAt('2027-01-13T23:59:59');
    await phone.run(saveLimits({ resetDay: 15 }));
    await use(5);
    await phone.wait(1000);
    await use(2);
    expect(totalsOf(phone)).toEqual([2, 7]);
    await phone.wait(24 * HOUR);
    expect(totalsOf(phone)).toEqual([0, 0]);
    expect(
      phone
        .read(selectCycleDays, 'previous')
        .slice(-2)
        .map(({ date, down }) => [date, down / MB]),
    ).toEqual([
      ['2027-01-13', 5],
      ['2027-01-14', 2],
    ]);
  });

  test('follows a changed reset day both ways', async () => {
    const { phone, use } = await connectedAt('2027-01-09T12:00');
    await use(5);
    await phone.wait(24 * HOUR);
    await use(1);
    await phone.run(saveLimits({ resetDay: 10 }));
    expect(totalsOf(phone)).toEqual([1, 1]);
    await phone.run(saveLimits({ resetDay: 28 }));
    expect(totalsOf(phone)).toEqual([1, 6]);
  });

  test.each([
    ['Europe/Berlin', '2027-03-28T00:00', 23],
    ['Europe/Berlin', '2027-10-31T00:00', 25],
    ['America/Santiago', '2025-09-07T01:00', 23],
  ])('in %s the day from %s lasts %i hours', async (zone, start, hours) => {
    vi.stubEnv('TZ', zone);
    const { phone, use } = await connectedAt(start);
    await use(1);
    await phone.wait(hours * HOUR - 1);
    expect(totalsOf(phone)[0]).toBe(1);
    await phone.wait(1);
    expect(totalsOf(phone)[0]).toBe(0);
  });

  test('reopens yesterday after a flight west, and loses nothing', async () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const { phone, use } = await connectedAt('2027-01-14T23:00');
    await use(4);
    await phone.wait(2 * HOUR);
    await use(2);
    vi.stubEnv('TZ', 'America/Los_Angeles');
    await use(1);
    expect(totalsOf(phone)).toEqual([5, 7]);
  });

  test('misses and repeats nothing when the app restarts beside a running engine', async () => {
    const { phone, id, use } = await connectedAt();
    await use(1);
    await phone.wait(3000);
    await use(2);
    phone.store.close();
    phone.engine.transfer(id, { up: 4 * MB });
    phone.background.request('start');
    expect(totalsOf(await startFakePhone(phone.services))).toEqual([7, 7]);
  });

  test('goes on from its total when the engine restarts', async () => {
    const { phone, id, use } = await connectedAt();
    await phone.run(saveLimits({ dailyBytes: 10 * MB }));
    await use(7);
    phone.engine.restart();
    await settle();
    phone.engine.connect(id);
    await use(7);
    expect(totalsOf(phone)).toEqual([10, 10]);
  });

  test.each([10, 11, 12, 13])('loses under 5 s in a crash after %i s', async (seconds) => {
    const { phone, use } = await connectedAt();
    for (let second = 0; second < seconds; second++) await use(1).then(() => phone.wait(1000));
    const [today] = totalsOf(
      await startFakePhone(createFakeServices({ storage: phone.storage.dump() })),
    );
    expect([0, 1, 2, 3]).toContain(seconds - today);
  });

  test('keeps a forgotten computer’s bytes, as removed computers', async () => {
    const { phone, id, use } = await connectedAt();
    await use(3);
    await phone.run(forgetComputer(id));
    expect(phone.read(selectUsageSummary).computers).toMatchObject([
      { computer: null, month: { down: 3 * MB } },
    ]);
    expect(phone.keystore.entries.has(id)).toBe(false);
  });

  test('forecasts the day on which the monthly limit is reached', async () => {
    const { phone, use } = await connectedAt('2027-01-01T12:00');
    await phone.run(saveLimits({ monthlyBytes: 1000 * MB }));
    for (let day = 0; day < 3; day++) await use(100).then(() => phone.wait(24 * HOUR));
    expect(phone.read(selectUsageSummary).forecast).toEqual({
      cycleBytes: 3100 * MB,
      limitReachedOn: '2027-01-10',
    });
  });
});

describe('a limit', () => {
  test.each([
    ['is raised', (phone) => phone.run(saveLimits({ dailyBytes: 11 * MB }))],
    ['only warns', (phone) => phone.run(saveLimits({ action: 'warn' }))],
    ['has its counters reset', (phone) => phone.run(resetUsage())],
    ['starts a new period', (phone) => phone.wait(12 * HOUR)],
  ])('pauses until it %s', async (_, lift) => {
    const { phone, use } = await connectedAt();
    await phone.run(saveLimits({ dailyBytes: 10 * MB }));
    expect([await use(12), stateOf(phone)]).toEqual([10 * MB, 'paused']);
    await lift(phone);
    expect([await use(0.5), stateOf(phone)]).toEqual([0.5 * MB, 'active']);
  });

  test('warns once in each period, also across a restart', async () => {
    const { phone, id, use } = await connectedAt();
    await phone.run(saveLimits({ dailyBytes: 100 * MB, warnPercent: 50 }));
    await use(49);
    expect(warningsOf(phone)).toEqual([]);
    await use(1);
    phone.store.close();
    phone.background.request('start');
    const again = await startFakePhone(phone.services);
    await again.download(id, 10 * MB);
    expect(warningsOf(again)).toEqual(['50% of the daily limit used']);
    await again.wait(12 * HOUR);
    await again.download(id, 60 * MB);
    expect(warningsOf(again)).toHaveLength(2);
  });

  test('for the month outlasts midnight', async () => {
    const { phone, use } = await connectedAt();
    await phone.run(saveLimits({ dailyBytes: 10 * MB, monthlyBytes: 10 * MB }));
    await use(10);
    await phone.wait(24 * HOUR);
    expect(phone.read(selectSharing).pause).toEqual({ limit: 'monthly', until: '2027-02-01' });
  });

  test('for one computer holds that computer alone, even under "Warn only"', async () => {
    const { phone, id, use } = await connectedAt();
    const other = await phone.pairAndConnect('Other');
    await phone.run(saveLimits({ action: 'warn' }));
    await phone.run(updateComputer({ id, changes: { monthlyCapBytes: 10 * MB } }));
    expect([await use(20), await phone.download(other, 20 * MB)]).toEqual([10 * MB, 20 * MB]);
    expect([phone.read(selectComputer, id).pausedByCap, stateOf(phone)]).toEqual([true, 'active']);
  });
});

test('a second of traffic sends the engine no config, and writes only today’s rows', async () => {
  const { phone, use } = await connectedAt();
  await phone.run(saveLimits({ dailyBytes: 100 * MB }));
  const [sends, writes] = [vi.spyOn(phone.engine, 'send'), vi.spyOn(phone.storage, 'setMany')];
  await use(1);
  await phone.wait(3000);
  expect(sends.mock.calls.map(([{ type }]) => type)).toEqual(['usage']);
  expect(writes.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([['towline.today']]);
});
