import { setTimeout as sleep } from 'node:timers/promises';
import { findInstance } from '../../control';
import { aborted } from '../../core/async';
import type { Controller } from '../../core/commands';
import { toProblem } from '../../core/errors';
import { describeProblem } from '../../localization';
import type { Context } from '../context';
import { follow, requireRights, startInstance, withController } from '../controllers';
import { createNarrator } from '../narration';

const TURN_MS = 200;

export function setService(context: Context, enabled: boolean) {
  return withController(context, async (controller) => {
    // A service that is told to stop may be gone before it can answer.
    if (!enabled && controller.status().instance === 'service')
      await context.platform.service.disable();
    else await controller.run({ type: 'setService', enabled });
    context.terminal.say(context.t(enabled ? 'cli.service.enabled' : 'cli.service.disabled'));
  });
}

/** Null when stopped first. */
async function waitForTurn(context: Context): Promise<Controller | null> {
  const stopped = aborted(context.stop);
  while (!context.stop.aborted) {
    try {
      return await startInstance(context, 'service');
    } catch (error) {
      if (toProblem(error).code !== 'already_running') throw error;
    }
    const other = await findInstance(context.platform);
    await Promise.race([other?.ended ?? sleep(TURN_MS), stopped]);
    await other?.close();
  }
  return null;
}

async function serve(context: Context) {
  const controller = await waitForTurn(context);
  if (!controller) return;
  try {
    // An unpaired service stays up, since the window and `towline pair` pair through it.
    await controller
      .run({ type: 'connect' })
      .catch((error) => context.terminal.complain(describeProblem(context.t, toProblem(error))));
    await follow(controller, context.stop, createNarrator(context));
  } finally {
    await controller.close();
  }
}

export function runService(context: Context) {
  requireRights(context);
  return context.platform.service.run((stop) =>
    serve({ ...context, stop: AbortSignal.any([stop, context.stop]) }),
  );
}

/** Leaves a running instance alone, which has cleaned up by itself. */
export async function cleanUp(context: Context) {
  requireRights(context);
  const unlock = context.platform.lockInstance();
  if (unlock) await context.platform.cleanUp().finally(unlock);
}
