import { openWindow } from '../../window';
import type { Context } from '../context';
import { startInstance } from '../controllers';

export async function showWindow(context: Context): Promise<number | void> {
  const { platform, terminal, t, stop } = context;
  if (platform.hasRights())
    return openWindow({ platform, stop, startInstance: () => startInstance(context, 'window') });

  // On Windows the elevated copy has no console in which to say what went wrong.
  const status = await platform.elevate(['window']);
  if (status !== 0) terminal.complain(t('cli.windowFailed'));
  return status;
}
