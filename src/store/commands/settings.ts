import { z } from 'zod';
import {
  computerSchema,
  dnsConfigSchema,
  limitChoicesSchema,
  routingSchema,
  ruleDraftSchema,
  settingsSchema,
  type Settings,
} from '../../types/records';
import { checked, failAs, type AsyncCommand } from '../command';
import { LIMIT_NOTICE, selectAllNotices } from '../selectors/notices';
import { dismissedChanged } from '../slices/dismissedSlice';
import { settingsChanged } from '../slices/settingsSlice';

const EXPORT_FILE = 'towline-settings.json';
const EXPORT_FORMAT = { format: 'towline-settings', version: 1 };

/** Parsing drops whatever is not named here, so no secret or traffic figure can slip out. */
const exportSchema = z.object({
  settings: settingsSchema.omit({ onboarded: true }),
  limits: limitChoicesSchema,
  routing: routingSchema.extend({ rules: z.array(ruleDraftSchema) }),
  dns: dnsConfigSchema,
  computers: z.array(
    computerSchema.pick({
      name: true,
      os: true,
      fingerprint: true,
      status: true,
      speedLimitKbps: true,
      monthlyCapBytes: true,
    }),
  ),
});

export const saveSettings =
  (changes: Partial<Settings>): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(({ settings }) =>
      settingsChanged(checked(settingsSchema, { ...settings, ...changes })),
    );

export const exportSettings =
  (): AsyncCommand =>
  async (_, getState, { system }) => {
    const text = JSON.stringify({ ...EXPORT_FORMAT, ...exportSchema.parse(getState()) }, null, 2);
    await system.share(EXPORT_FILE, text).catch(failAs('system'));
  };

/** Past periods' limit notices are dropped on the way, which bounds the list. */
export const dismissNotice =
  (noticeId: string): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit((state) => {
      const standing = selectAllNotices(state).flatMap(({ id, dismissible }) =>
        dismissible ? id : [],
      );
      const kept = state.dismissed.filter(
        (id) => standing.includes(id) || !id.startsWith(LIMIT_NOTICE),
      );
      return dismissedChanged([...new Set([...kept, ...standing.filter((id) => id === noticeId)])]);
    });
