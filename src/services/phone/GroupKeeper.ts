import type { Clock, Unsubscribe, WifiDirect } from '..';
import type { Band, Group, GroupFailure, GroupStatus } from '../../types/device';
import { isOwnGroupName } from '../../utils/credentials';
import { Listeners } from '../../utils/Listeners';
import { coalesced } from '../../utils/queue';
import type { GroupFacts, Spec } from '../native/NativeGroup';
import type { Radios } from './Radios';

const ATTEMPTS = 3;
const ANSWER_MS = 5_000;
const POLL_MS = 250;
const POLLS = 20;
const REST_MS = 1_000;
/** Some phones drop an empty group without a word. */
const CHECK_EVERY_MS = 20_000;
const HOTSPOT_INTERFACE = /^(s?wlan|ap|softap|wigig)/;

const isOurs = (group: GroupFacts) => group.isOwner && isOwnGroupName(group.name);
const failed = (cause: GroupFailure): GroupStatus => ({ state: 'failed', cause });

/** Keeps the Wi-Fi Direct group standing, and works out why when it cannot. */
export class GroupKeeper implements WifiDirect {
  private readonly listeners = new Listeners<GroupStatus>();
  readonly subscribe = this.listeners.add;
  private wanted: Group | null = null;
  private status: GroupStatus = { state: 'off' };
  /** Null for a group that an earlier run left. */
  private standingBand: Band | null = null;
  private mayReplaceOther = false;
  private cancelCheck?: Unsubscribe;

  constructor(
    private readonly native: Spec,
    private readonly radios: Radios,
    private readonly clock: Clock,
    private readonly needsLocation: boolean,
  ) {
    // A failed attempt stirs the radio too, so only a changed switch is a reason for the next one.
    radios.onChange(() => this.status.state === 'ready' && this.check());
    radios.watch(
      ({ wifiOn, locationOn, tethered }) => [wifiOn, locationOn, tethered],
      () => this.wanted && this.check(),
    );
  }

  keep(group: Group | null) {
    // Merely asking about groups powers Wi-Fi Direct up, which may end the owner's hotspot.
    if (!group && !this.wanted) return;
    this.wanted = group;
    this.report({ state: group ? 'starting' : 'off' });
    void this.check();
  }

  retry({ replaceOther }: { replaceOther: boolean }) {
    this.mayReplaceOther = replaceOther;
    this.keep(this.wanted);
  }

  private readonly check = coalesced(async () => {
    this.cancelCheck?.();
    const { wanted } = this;
    if (!wanted) return this.leave();
    const status = await this.establish(wanted).catch(() => failed('unknown'));
    if (wanted === this.wanted) this.report(status);
    this.cancelCheck = this.clock.after(CHECK_EVERY_MS, () => void this.check());
  });

  private async leave() {
    const present = await this.describe().catch(() => null);
    // A group that will not go carries nothing, and the next start takes it over.
    if (present && isOurs(present)) await Promise.allSettled([this.remove()]);
    this.native.release();
  }

  private async establish(wanted: Group): Promise<GroupStatus> {
    const { mayReplaceOther } = this;
    this.mayReplaceOther = false;
    for (let attempts = 0; wanted === this.wanted; attempts++) {
      if (!this.radios.facts.wifiOn) return failed('wifi_off');
      const present = await this.describe();
      if (present && this.fits(present, wanted))
        return { state: 'ready', interfaceName: present.interfaceName };
      if (present && !isOurs(present) && !mayReplaceOther) return failed('other_group');
      if (this.needsLocation && !this.radios.facts.locationOn) return failed('location_off');
      if (attempts === ATTEMPTS) break;
      if (this.status.state === 'ready') this.report({ state: 'starting' });
      try {
        if (present) await this.remove();
        await this.create(wanted);
      } catch (error) {
        if ((error as { code?: string }).code === 'unsupported') return failed('unsupported');
        await this.rest(REST_MS);
      }
    }
    // Some phones run a hotspot beside a group, so it is blamed only after a failure.
    if (this.radios.facts.tethered.some((name) => HOTSPOT_INTERFACE.test(name)))
      return failed('hotspot_on');
    return failed(wanted.band === 'auto' ? 'unknown' : 'band');
  }

  private fits(present: GroupFacts, { name, passphrase, band }: Group): boolean {
    const isSame = present.isOwner && present.name === name && present.passphrase === passphrase;
    return isSame && (this.standingBand ??= band) === band;
  }

  private async create({ name, passphrase, band }: Group) {
    this.standingBand = band;
    await this.inTime(this.native.create(name, passphrase, band));
    await this.untilGroup(true);
  }

  private async remove() {
    await this.inTime(this.native.remove());
    await this.untilGroup(false);
  }

  /** Android reports success before a group has come or gone. */
  private async untilGroup(exists: boolean) {
    for (let polls = 0; polls < POLLS && Boolean(await this.describe()) !== exists; polls++)
      await this.rest(POLL_MS);
  }

  private describe() {
    return this.inTime(this.native.describe());
  }

  private inTime<Value>(answer: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const cancel = this.clock.after(ANSWER_MS, () =>
        reject(new Error('Android did not answer.')),
      );
      answer.then(resolve, reject).finally(cancel);
    });
  }

  private rest(millis: number) {
    return new Promise<void>((resolve) => this.clock.after(millis, resolve));
  }

  private report(status: GroupStatus) {
    if (JSON.stringify(status) !== JSON.stringify(this.status))
      this.listeners.emit((this.status = status));
  }
}
