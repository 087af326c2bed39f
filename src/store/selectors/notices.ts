import type { Notice } from '../../types/views';
import type { State } from '../reducer';
import { GROUP_ENTRY, IDENTITY_ENTRY } from '../slices/secretsSlice';
import { selectConnectedComputers } from './computers';
import { selectGauges } from './limits';
import { selectSharing } from './sharing';

type Advice = 'battery' | 'notifications_off';
type Condition = Exclude<Notice['kind'], 'limit' | 'unreadable' | Advice>;

/** How the id of a limit's notice begins. Each period brings new ones. */
export const LIMIT_NOTICE = 'limit:';

const noticesOf = <Kind extends Condition | Advice>(
  holds: Record<Kind, boolean>,
  dismissible: boolean,
): Notice[] =>
  (Object.keys(holds) as Kind[])
    .filter((kind) => holds[kind])
    .map((kind) => ({ id: kind, kind, dismissible }));

function conditionNotices(state: State): Notice[] {
  const { sharing, device, engine, secrets, storage } = state;
  const hasUsbComputer = selectConnectedComputers(state).some(
    ({ link }) => link?.transport === 'usb',
  );
  const conditions: Record<Condition, boolean> = {
    keychain: !secrets[IDENTITY_ENTRY] || !secrets[GROUP_ENTRY],
    save_failed: storage.saveFailed,
    no_uplink: !device.uplink,
    stopped_no_uplink: sharing.lostUplink,
    port_busy: engine.listener === 'port_busy',
    vpn: sharing.on && engine.uplinkBlocked,
    background_refused: device.backgroundRefused,
    usb_outside: device.usb.sharingOn.length > 0 && !hasUsbComputer,
    dns_failing: sharing.on && engine.dns === 'failing',
    dns_fallback: sharing.on && engine.dns === 'fallback',
  };
  return noticesOf(conditions, false);
}

function adviceNotices({ sharing, device }: State): Notice[] {
  const advice: Record<Advice, boolean> = {
    battery: device.permissions.battery !== 'granted',
    notifications_off: device.permissions.notifications !== 'granted',
  };
  return sharing.on ? noticesOf(advice, true) : [];
}

/** The limit behind a pause is left out, since the paused state already tells of it. */
function limitNotices(state: State): Notice[] {
  const { warnPercent } = state.limits;
  const pausedBy = selectSharing(state).pause?.limit;
  return selectGauges(state).flatMap(({ level, subject, computer, limit, period }) => {
    if (!level || subject === pausedBy) return [];
    const id = LIMIT_NOTICE + [computer?.id ?? subject, level, limit, period].join(':');
    return { id, kind: 'limit', dismissible: true, level, subject, computer, limit, warnPercent };
  });
}

const unreadableNotices = ({ storage }: State): Notice[] =>
  storage.unreadable.map(({ key, record }) => ({
    id: key,
    kind: 'unreadable',
    dismissible: true,
    record,
  }));

export const selectAllNotices = (state: State): Notice[] =>
  state.storage.startup === 'ready'
    ? [unreadableNotices, conditionNotices, limitNotices, adviceNotices].flatMap((list) =>
        list(state),
      )
    : [];

export const selectNotices = (state: State): Notice[] =>
  selectAllNotices(state).filter(({ id }) => !state.dismissed.includes(id));
