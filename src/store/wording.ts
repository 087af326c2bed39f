/** The texts of notifications, which have to be worded while no screen is open. */
import i18n from '../localization/i18n';
import type { BackgroundPlan, NotificationText } from '../services';
import type { SharedLimit } from '../types/engine';
import type { Language } from '../types/records';
import type { LimitAlert } from '../types/views';
import { dateOf } from '../utils/cycles';
import { formatFor } from '../utils/format';
import type { Command } from './command';
import type { State } from './reducer';
import { selectLanguage } from './selectors/sharing';
import { selectCurrentCycle } from './selectors/usage';

export interface ServiceFacts {
  language: Language;
  /** False in standby. */
  sharing: boolean;
  computers: number;
  pausedBy: SharedLimit | null;
  uplink: boolean;
  autoStart: boolean;
  keepScreenOn: boolean;
}

const wordsIn = (language: Language) => ({
  t: i18n.getFixedT(language, 'notifications'),
  format: formatFor(language),
});

export function serviceText(facts: ServiceFacts, bytes: number): BackgroundPlan['notification'] {
  const { t, format } = wordsIn(facts.language);
  const { sharing, pausedBy, uplink, computers, keepScreenOn } = facts;
  const status = sharing
    ? [
        pausedBy && t(`service.paused.${pausedBy}`),
        !uplink && t('service.offline'),
        computers > 0 ? t('service.connected', { count: computers }) : t('service.waiting'),
      ]
    : [t('service.standby')];
  const [title, ...details] = [
    ...status,
    t('service.today', { amount: format.bytes(bytes) }),
    keepScreenOn && t('service.screenOn'),
  ].filter((line) => typeof line === 'string');
  const body = details.join(' · ');
  return { channel: t('service.channel'), title, body, stopLabel: t('service.stop') };
}

export function limitText(state: State, alert: LimitAlert): NotificationText {
  const { t, format } = wordsIn(selectLanguage(state));
  const { subject, level } = alert;
  const { action, warnPercent } = state.limits;
  const values = {
    name: alert.computer?.name,
    percent: format.percent(warnPercent),
    limit: format.bytes(alert.limit),
    day: format.longDay(dateOf(selectCurrentCycle(state).next)),
  };
  const outcome = action === 'warn' && subject !== 'computer' ? 'continues' : subject;
  return {
    channel: t('warnings.channel'),
    title: t(`warnings.${level}.title.${subject}`, values),
    body: t(`warnings.${level}.body.${outcome}`, values),
  };
}

export function stoppedText(state: State): NotificationText {
  const { t } = wordsIn(selectLanguage(state));
  return {
    channel: t('warnings.channel'),
    title: t('warnings.stopped.title'),
    body: t(state.settings.autoStart ? 'warnings.stopped.resumes' : 'warnings.stopped.restart'),
  };
}

/** Every warning also stands as a notice in the app, so one that Android refuses is not lost. */
export const notify =
  (id: string, text: NotificationText): Command =>
  (_, getState, { notifications }) => {
    if (getState().device.permissions.notifications !== 'granted') return;
    void Promise.allSettled([notifications.warn(id, text)]);
  };
