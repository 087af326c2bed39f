import { formatFor } from '../../../src/utils/format';
import type { Connected, Status } from '../../core/status';
import type { Context } from '../context';
import { withController } from '../controllers';
import { describeState } from '../narration';

function describeTraffic({ t, language }: Context, { mode, usage }: Connected, { speed }: Status) {
  const format = formatFor(language);
  const allowances = Object.entries(usage ?? {}).map(([period, { used, limit }]) => {
    const amounts = { used: format.bytes(used), limit: format.bytes(limit ?? 0) };
    return `${t(`usage.${period}`)}: ${limit === null ? amounts.used : t('cli.status.share', amounts)}`;
  });
  return [
    t(`cli.status.mode.${mode}`),
    t('cli.status.speed', { down: format.speed(speed.down), up: format.speed(speed.up) }),
    ...allowances,
  ];
}

function describe(context: Context, status: Status): string[] {
  const { t } = context;
  const { connection, phones, serviceEnabled } = status;
  return [
    ...describeState(t, status),
    ...(connection.state === 'connected' ? describeTraffic(context, connection, status) : []),
    ...phones.map(({ name, fingerprint }) => t('cli.status.phone', { name, fingerprint })),
    ...(phones.length === 0 ? [t('cli.status.noPhones')] : []),
    t(serviceEnabled ? 'cli.service.enabled' : 'cli.service.disabled'),
  ];
}

export function status(context: Context, { json = false }) {
  return withController(context, async (controller) => {
    const now = controller.status();
    for (const line of json ? [JSON.stringify(now)] : describe(context, now))
      context.terminal.say(line);
  });
}
