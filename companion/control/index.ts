/** One instance runs at a time. Other commands and the window drive it over loopback. */
import type { Controller } from '../core/commands';
import { CompanionError } from '../core/errors';
import type { Platform } from '../core/platform';
import { attach, type InstanceAddress, type RemoteController } from './client';
import { startServer } from './server';

export type { RemoteController };

type InstancePlatform = Pick<Platform, 'instanceFile' | 'lockInstance'>;

export async function findInstance(platform: InstancePlatform): Promise<RemoteController | null> {
  try {
    const address = await platform.instanceFile.read();
    return address === null ? null : await attach(JSON.parse(address));
  } catch {
    // A crashed instance left the file, and the next one replaces it.
    return null;
  }
}

/** Makes this process the running instance. Close it only once the controller has undone its work. */
export async function serveControl(
  platform: InstancePlatform,
  controller: Controller,
): Promise<{ close(): Promise<void> }> {
  const unlock = platform.lockInstance();
  if (!unlock) throw new CompanionError('already_running');
  const server = await startServer(controller).catch((error) => {
    unlock();
    throw error;
  });
  let closing: Promise<void> | undefined;
  const close = () =>
    (closing ??= platform.instanceFile.remove().finally(unlock).finally(server.close));

  try {
    const address: InstanceAddress = { port: server.port, token: server.token };
    await platform.instanceFile.write(JSON.stringify(address));
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}
