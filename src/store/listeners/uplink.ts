import { sharingStopped } from '../slices/events';
import { sharingStarted } from '../slices/sharingSlice';
import { notify, stoppedText } from '../wording';
import type { Scope } from './scope';

const STOP_AFTER = 60_000;

export function listenToUplink({ dispatch, getState, watch, timer }: Scope) {
  const giveUp = timer(() => {
    dispatch(notify('stopped', stoppedText(getState())));
    dispatch(sharingStopped('no_uplink'));
  });

  watch(
    ({ sharing, device }) => sharing.on && !device.uplink,
    (isOffline) => (isOffline ? giveUp.restart(STOP_AFTER) : giveUp.cancel()),
  );
  watch(
    ({ sharing, device, settings }) => sharing.lostUplink && device.uplink && settings.autoStart,
    (mayResume) => mayResume && dispatch(sharingStarted()),
  );
}
