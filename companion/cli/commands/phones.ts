import { aborted } from '../../core/async';
import { CompanionError } from '../../core/errors';
import type { Context } from '../context';
import { withController } from '../controllers';
import { Exit } from '../exitStatus';

export function search(context: Context) {
  const { terminal, t } = context;
  return withController(context, async (controller) => {
    await controller.run({ type: 'search' });
    const { found } = controller.status();
    if (!found?.length) throw new CompanionError('no_phone');
    for (const { address, transport, name, fingerprint, pairingOpen } of found) {
      const facts = [
        t(`transport.${transport}`),
        name ?? t('cli.search.unpaired'),
        fingerprint,
        pairingOpen && t('cli.search.pairingOpen'),
      ];
      terminal.say(`${address.padEnd(22)}${facts.filter(Boolean).join(', ')}`);
    }
  });
}

export function forget(context: Context, phone?: string) {
  return withController(context, async (controller) => {
    const before = controller.status().phones;
    await controller.run({ type: 'forget', phone });
    const kept = controller.status().phones.map(({ fingerprint }) => fingerprint);
    for (const { name, fingerprint } of before)
      if (!kept.includes(fingerprint)) context.terminal.say(context.t('cli.forgotten', { name }));
  });
}

/** The passphrase is asked for, because any user can read a command line. */
export function join(context: Context, typedName?: string) {
  const { terminal, t, stop } = context;
  const ask = (key: string) =>
    Promise.race([terminal.ask(t(key), { hidden: true }), aborted(stop).then(() => null)]);
  return withController(context, async (controller) => {
    const saved = controller.status().phones.flatMap(({ groupName }) => groupName ?? []);
    const name = typedName ?? saved[0];
    if (!name) throw new CompanionError('bad_group');
    const question = saved.includes(name) ? 'cli.join.newPassphrase' : 'cli.join.passphrase';
    const passphrase = (typedName && (await ask(question))) || undefined;
    if (stop.aborted) return Exit.interrupted;
    await controller.run({ type: 'joinGroup', name, passphrase });
    terminal.say(t('cli.join.done', { name }));
  });
}
