import koffi from 'koffi';
import type { Api } from '../api';
import * as scm from '../api/services';
import type { Pointer } from '../api/types';
import { failure, inBackground } from '../calls';
import { PRODUCT } from '../names';

const SERVICE_MAIN = koffi.pointer(koffi.proto('void', ['DWORD', 'PVOID']));
const HANDLER = koffi.pointer(koffi.proto('void', ['DWORD']));
const STOP_HINT_MS = 20_000;

/** Node cannot exit while a thread sits in the dispatcher. Windows restarts a killed service. */
const die = () => process.kill(process.pid, 'SIGKILL');

/** Runs `body` under the service control manager, which must have started this process. */
export async function runAsService(api: Api, body: (stop: AbortSignal) => Promise<void>) {
  const stop = new AbortController();
  let service: Pointer = null;

  function report(state: number, error = 0) {
    const orders = scm.SERVICE_ACCEPT_STOP | scm.SERVICE_ACCEPT_SHUTDOWN;
    api.SetServiceStatus(service, {
      dwServiceType: scm.SERVICE_WIN32_OWN_PROCESS,
      dwCurrentState: state,
      dwControlsAccepted: state === scm.SERVICE_RUNNING ? orders : 0,
      dwWin32ExitCode: error,
      dwWaitHint: state === scm.SERVICE_STOP_PENDING ? STOP_HINT_MS : 0,
    });
  }

  function obey(order: number) {
    if (order !== scm.SERVICE_CONTROL_STOP && order !== scm.SERVICE_CONTROL_SHUTDOWN) return;
    report(scm.SERVICE_STOP_PENDING);
    setImmediate(() => stop.abort());
  }

  let dispatcher: Promise<void> | undefined;
  await new Promise<void>((resolve, reject) => {
    const main = koffi.register(() => {
      service = api.RegisterServiceCtrlHandlerW(PRODUCT, koffi.register(obey, HANDLER));
      report(scm.SERVICE_RUNNING);
      resolve();
    }, SERVICE_MAIN);
    const table = [{ lpServiceName: PRODUCT, lpServiceProc: main }, {}];
    // It returns only once the service has stopped, unless it could not start.
    dispatcher = inBackground(api, api.StartServiceCtrlDispatcherW, table).then(
      ({ lastError }) => reject(failure(api, 'service_failed', lastError)),
      reject,
    );
  });

  process.once('exit', die);
  let outcome = scm.ERROR_EXCEPTION_IN_SERVICE;
  try {
    await body(stop.signal);
    outcome = 0;
  } finally {
    report(scm.SERVICE_STOPPED, outcome);
    await dispatcher;
    process.off('exit', die);
  }
}
