import type { Api } from '../api';
import { WAIT_OBJECT_0 } from '../api/system';
import type { Pointer } from '../api/types';
import { keepTrying } from '../calls';

const KILLED = 1;

/** Gives the exit status, ending a process that outstays its time, and closes the handle. */
export async function waitForExit(api: Api, child: Pointer, seconds = Infinity): Promise<number> {
  // A blocking wait on another thread would keep this process from exiting.
  const ended = await keepTrying(
    seconds,
    () => api.WaitForSingleObject(child, 0) === WAIT_OBJECT_0,
  );
  const status = [KILLED];
  if (ended) api.GetExitCodeProcess(child, status);
  else api.TerminateProcess(child, KILLED);
  api.CloseHandle(child);
  return status[0];
}
