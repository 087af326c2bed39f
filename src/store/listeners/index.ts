import i18n from '../../localization/i18n';
import { followCalendar } from '../commands/usage';
import { selectLanguage } from '../selectors/sharing';
import { deviceChanged } from '../slices/deviceSlice';
import { sharingStopped } from '../slices/events';
import { sharingStarted } from '../slices/sharingSlice';
import { listenToRunInBackground } from './background';
import { listenToCalendar } from './calendar';
import { listenToCounters } from './counters';
import { listenToDevice } from './device';
import { listenToEngine } from './engine';
import { listenToEndPairing } from './pairing';
import { listenToSave } from './saving';
import type { Scope } from './scope';
import { listenToUplink } from './uplink';
import { listenToWarn } from './warnings';

/** What needs no records. A start that Android asks for is thus known before the first plan. */
export function listenFromLaunch({ dispatch, tools, own, watch }: Scope) {
  dispatch(deviceChanged({ info: { ...tools.system.info } }));
  watch(selectLanguage, (language) => void i18n.changeLanguage(language));
  own(
    tools.background.subscribe((request) => {
      dispatch(followCalendar());
      dispatch(request === 'start' ? sharingStarted() : sharingStopped('owner'));
    }),
  );
}

/** Saving comes first and the engine last, so that its first config is already the right one. */
export function listenWithRecords(scope: Scope) {
  listenToSave(scope);
  listenToCalendar(scope);
  listenToDevice(scope);
  listenToUplink(scope);
  listenToWarn(scope);
  listenToEndPairing(scope);
  listenToRunInBackground(scope);
  listenToCounters(scope);
  listenToEngine(scope);
}
