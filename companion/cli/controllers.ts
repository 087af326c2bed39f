/** Only one process, the instance, may change the network. Other commands drive that one. */
import { findInstance, serveControl } from '../control';
import { deferred, onAbort } from '../core/async';
import type { Controller } from '../core/commands';
import { CompanionError } from '../core/errors';
import { LocalController } from '../core/LocalController';
import type { Status } from '../core/status';
import type { Context } from './context';

/** A remote controller also tells when its instance has gone. */
export type Driven = Controller & { ended?: Promise<void> };

export function requireRights({ platform }: Context) {
  if (!platform.hasRights()) throw new CompanionError('no_rights');
}

/** Makes this process the instance, or throws `already_running`. */
export async function startInstance(
  { platform, pumpWorker }: Context,
  instance: Status['instance'],
): Promise<Controller> {
  const local = await LocalController.create({ platform, pumpWorker, instance });
  // Another command may find this instance at once, but must not act before the clean-up.
  const cleaned = deferred();
  const controller: Controller = {
    status: () => local.status(),
    subscribe: (listener) => local.subscribe(listener),
    run: (command) => cleaned.promise.then(() => local.run(command)),
    close: () => local.close().finally(() => server.close()),
  };
  const server = await serveControl(platform, controller);
  try {
    await platform.cleanUp();
  } catch (error) {
    await controller.close();
    throw error;
  } finally {
    cleaned.resolve();
  }
  return controller;
}

/** Gives `use` the running instance, or else a controller of that kind in this process. */
export async function withController<T>(
  context: Context,
  use: (controller: Driven) => Promise<T>,
  otherwise: 'none' | 'foreground' = 'none',
): Promise<T> {
  requireRights(context);
  const { platform, pumpWorker } = context;
  const controller =
    (await findInstance(platform)) ??
    (otherwise === 'none'
      ? await LocalController.create({ platform, pumpWorker, instance: otherwise })
      : await startInstance(context, otherwise));
  try {
    return await use(controller);
  } finally {
    await controller.close();
  }
}

/** Shows `pick` each status until it picks something. Null when stopped first. */
export async function follow<T>(
  controller: Driven,
  stop: AbortSignal,
  pick: (status: Status) => T | false | null | undefined,
): Promise<T | null> {
  const picked = deferred<T | null>();
  const look = (status: Status) => {
    const value = !picked.settled && pick(status);
    if (value) picked.resolve(value);
  };
  const subscriptions = [controller.subscribe(look), onAbort(stop, () => picked.resolve(null))];
  look(controller.status());
  await Promise.race([picked.promise, controller.ended ?? picked.promise]);
  for (const unsubscribe of subscriptions) unsubscribe();
  if (!picked.settled) throw new CompanionError('not_running');
  return picked.promise;
}
