import { CompanionError } from '../../core/errors';
import type { PairingStatus } from '../../core/status';
import type { Context } from '../context';
import { follow, withController, type Driven } from '../controllers';

// In every language at once, since the keyboard's layout need not match the system's language.
const YES = /^(y|yes|д|да|т|так)$/i;
const NO = /^(n|no|н|нет|ні)$/i;

/** Null at the end of input. */
async function askIfCodesMatch({ terminal, t }: Context): Promise<boolean | null> {
  for (;;) {
    const answer = (await terminal.ask(t('cli.pair.question')))?.trim();
    if (answer === undefined) return null;
    if (YES.test(answer) || NO.test(answer)) return YES.test(answer);
  }
}

/** Leads the user through a pairing that has begun, and gives its last step. */
async function accompany(context: Context, controller: Driven): Promise<PairingStatus | null> {
  const { terminal, t, stop } = context;
  const after = (...steps: PairingStatus['step'][]) =>
    follow(controller, stop, ({ pairing }) => {
      const now = pairing ?? ({ step: 'failed', problem: { code: 'pairing_cancelled' } } as const);
      return !steps.includes(now.step) && now;
    });

  const shown = await after('searching');
  if (shown?.step !== 'compare') return shown;
  terminal.say(t('cli.pair.code', { code: shown.code }));
  terminal.say(t('cli.pair.fingerprint', { fingerprint: shown.fingerprint }));

  const outcome = after('compare', 'approve');
  const matches = await Promise.race([askIfCodesMatch(context), outcome]);
  if (typeof matches !== 'boolean') return matches;
  await controller.run({ type: 'answerPairing', matches });
  if (matches) terminal.say(t('cli.pair.approve'));
  return outcome;
}

export function pair(context: Context, request: { address?: string; name?: string }) {
  const { terminal, t } = context;
  return withController(context, async (controller) => {
    await controller.run({ type: 'pair', ...request });
    const outcome = await accompany(context, controller);
    await controller.run({ type: 'cancelPairing' });
    if (outcome?.step === 'failed')
      throw new CompanionError(outcome.problem.code, outcome.problem.detail);
    if (outcome?.step !== 'paired') throw new CompanionError('pairing_cancelled');

    terminal.say(t('cli.pair.done', { name: outcome.phone.name }));
    if (controller.ended) await controller.run({ type: 'connect' });
    else terminal.say(t('cli.howToConnect'));
  });
}
