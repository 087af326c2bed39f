import { findInstance } from '../control';
import { LOOPBACK, startServer } from '../control/server';
import { aborted, deferred } from '../core/async';
import type { Controller } from '../core/commands';
import type { Platform } from '../core/platform';
import { loadAssets } from './assets';
import { Relay } from './Relay';

/** How long a browser may take to start, and a page to load again. */
const FIRST_PAGE_MS = 180_000;
const RELOAD_MS = 5000;

interface WindowOptions {
  platform: Pick<Platform, 'instanceFile' | 'lockInstance' | 'openBrowser' | 'service'>;
  /** Makes this process the running instance, or throws `already_running`. */
  startInstance(): Promise<Controller>;
  stop: AbortSignal;
}

/** Closing the page must not take the computer offline. */
function isNeeded(relay: Relay): boolean {
  const { connection, pairing } = relay.status();
  const isPairing = pairing !== null && pairing.step !== 'paired' && pairing.step !== 'failed';
  return relay.isOwner && (connection.state !== 'off' || isPairing);
}

/** Shows the window. Resolves once no page is open and this process carries no connection. */
export async function openWindow({ platform, startInstance, stop }: WindowOptions): Promise<void> {
  const assets = await loadAssets(new URL('window/', import.meta.url));
  const ending = deferred<{ error?: unknown }>();
  const relay = await Relay.open(
    {
      find: () => findInstance(platform),
      start: startInstance,
      expectsService: () => platform.service.isEnabled(),
    },
    (error) => ending.resolve({ error }),
  );

  let isUnseen = false;
  const endIfIdle = () => isUnseen && !isNeeded(relay) && ending.resolve({});
  const giveUpOnPage = () => {
    isUnseen = true;
    endIfIdle();
  };
  let timer = setTimeout(giveUpOnPage, FIRST_PAGE_MS).unref();
  const onViewers = (count: number) => {
    isUnseen = false;
    clearTimeout(timer);
    if (count === 0) timer = setTimeout(giveUpOnPage, RELOAD_MS).unref();
  };
  relay.subscribe(endIfIdle);

  let server;
  try {
    server = await startServer(relay, { assets, onViewers });
    // Whoever opens Towline on a paired computer wants to be online.
    if (relay.isOwner && relay.status().phones.length > 0)
      await relay.run({ type: 'connect', wait: true });
    const opened = platform.openBrowser(`http://${LOOPBACK}:${server.port}/#${server.token}`);
    opened.catch((error) => ending.resolve({ error }));
    const outcome = await Promise.race([ending.promise, aborted(stop)]);
    if (outcome?.error) throw outcome.error;
  } finally {
    await server?.close();
    await relay.close();
  }
}
