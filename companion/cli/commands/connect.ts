import { CompanionError } from '../../core/errors';
import type { Context } from '../context';
import { follow, withController } from '../controllers';
import { Exit, EXIT_STATUS } from '../exitStatus';
import { createNarrator } from '../narration';

/** Runs until interrupted, unless an instance is already there to keep the connection. */
export function connect(context: Context, request: { phone?: string; wait?: boolean }) {
  const narrate = createNarrator(context);
  return withController(
    context,
    async (controller) => {
      const remote = controller.ended !== undefined;
      await controller.run({ type: 'connect', ...request });
      const outcome = await follow(controller, context.stop, (status) => {
        const { connection } = status;
        if (connection.state === 'off') return connection;
        narrate(status);
        const settled =
          connection.state === 'connected' || (connection.state === 'waiting' && !request.wait);
        return remote && settled && connection;
      });
      if (outcome?.state === 'off' && outcome.problem)
        throw new CompanionError(outcome.problem.code, outcome.problem.detail);
      if (outcome?.state === 'waiting') return EXIT_STATUS[outcome.problem.code];
      if (remote) return outcome ? Exit.ok : Exit.interrupted;
      await controller.run({ type: 'disconnect' });
      context.terminal.say(context.t('cli.disconnected'));
      return Exit.ok;
    },
    'foreground',
  );
}

export function disconnect(context: Context) {
  return withController(context, async (controller) => {
    const { connection, instance } = controller.status();
    const asked = controller.run({ type: 'disconnect' });
    // `towline connect` now ends, and has undone everything only when it is gone.
    await (instance === 'foreground' ? Promise.allSettled([asked, controller.ended]) : asked);
    context.terminal.say(
      context.t(connection.state === 'off' ? 'connection.off' : 'cli.disconnected'),
    );
  });
}
