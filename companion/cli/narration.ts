import type { TFunction } from 'i18next';
import type { Status } from '../core/status';
import { describeConnection, describeProblem } from '../localization';
import type { Context } from './context';

/** Why nothing passes although the computer is connected. */
function describeHoldUps(t: TFunction, { connection }: Status): string[] {
  if (connection.state !== 'connected') return [];
  const { paused, uplink } = connection;
  return [
    ...(paused ? [t(`paused.${paused}`)] : []),
    ...(uplink === 'up' ? [] : [t(`uplink.${uplink}`)]),
  ];
}

export function describeState(t: TFunction, status: Status): string[] {
  const warnings = status.warning ? [describeProblem(t, status.warning)] : [];
  return [describeConnection(t, status.connection), ...describeHoldUps(t, status), ...warnings];
}

/** Gives a function that prints what is new in each status. */
export function createNarrator({ terminal, t }: Pick<Context, 'terminal' | 't'>) {
  let said: string[] = [];
  let wasHeldUp = false;
  return (status: Status) => {
    const lines = describeState(t, status);
    for (const line of lines) if (!said.includes(line)) terminal.say(line);
    const heldUp = describeHoldUps(t, status).length > 0;
    if (wasHeldUp && !heldUp && status.connection.state === 'connected')
      terminal.say(t('cli.resumed'));
    said = lines;
    wasHeldUp = heldUp;
  };
}
