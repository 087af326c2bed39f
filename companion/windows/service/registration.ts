import koffi from 'koffi';
import type { Api } from '../api';
import * as scm from '../api/services';
import type { Pointer } from '../api/types';
import { check, failure, inBackground, keepTrying } from '../calls';
import { PRODUCT } from '../names';

const DESCRIPTION = 'Connects this computer to the mobile data of a paired phone.';
const DEPENDENCIES = 'Nsi\0Tcpip\0';
const RESTART_DELAYS_MS = [1000, 5000, 30_000];
const FORGET_FAILURES_SECONDS = 3600;
const PATIENCE_SECONDS = 20;
const LARGEST_CONFIG = 8192;

function expect(api: Api, succeeded: unknown, ...harmless: number[]): void {
  if (!succeeded) check(api, 'service_failed', api.GetLastError(), ...harmless);
}

async function withHandle<T>(api: Api, handle: Pointer, use: (handle: Pointer) => T | Promise<T>) {
  if (!handle) throw failure(api, 'service_failed');
  try {
    return await use(handle);
  } finally {
    api.CloseServiceHandle(handle);
  }
}

/** Gives null when the service is not registered. */
function withService<T>(api: Api, access: number, use: (service: Pointer) => T | Promise<T>) {
  return withHandle(api, api.OpenSCManagerW(null, null, scm.SC_MANAGER_CONNECT), (manager) => {
    const service = api.OpenServiceW(manager, PRODUCT, access);
    if (!service && api.GetLastError() === scm.ERROR_SERVICE_DOES_NOT_EXIST) return null;
    return withHandle(api, service, use);
  });
}

function reconfigure(api: Api, service: Pointer, start: number, line: string | null): boolean {
  const same = scm.SERVICE_NO_CHANGE;
  const unchanged = [null, null, null, null, null, null];
  const done = api.ChangeServiceConfigW(service, same, start, same, line, ...unchanged);
  expect(api, done, scm.ERROR_SERVICE_MARKED_FOR_DELETE);
  return done !== 0;
}

function create(api: Api, line: string): Promise<void> {
  const access = scm.SC_MANAGER_CREATE_SERVICE;
  return withHandle(api, api.OpenSCManagerW(null, null, access), (manager) => {
    const service = api.CreateServiceW(
      manager,
      PRODUCT,
      PRODUCT,
      scm.SERVICE_QUERY_CONFIG,
      scm.SERVICE_WIN32_OWN_PROCESS,
      scm.SERVICE_AUTO_START,
      scm.SERVICE_ERROR_NORMAL,
      line,
      null,
      null,
      DEPENDENCIES,
      null,
      null,
    );
    expect(api, service, scm.ERROR_SERVICE_EXISTS, scm.ERROR_SERVICE_MARKED_FOR_DELETE);
    if (service) api.CloseServiceHandle(service);
  });
}

function describeAndKeepAlive(api: Api, service: Pointer): void {
  const set = (setting: number, type: string, value: object) =>
    expect(api, api.ChangeServiceConfig2W(service, setting, koffi.as(value, `${type} *`)));
  set(scm.SERVICE_CONFIG_DESCRIPTION, 'SERVICE_DESCRIPTIONW', { lpDescription: DESCRIPTION });
  // Windows repeats the last action for every further failure.
  set(scm.SERVICE_CONFIG_FAILURE_ACTIONS, 'SERVICE_FAILURE_ACTIONSW', {
    dwResetPeriod: FORGET_FAILURES_SECONDS,
    cActions: RESTART_DELAYS_MS.length,
    lpsaActions: RESTART_DELAYS_MS.map((Delay) => ({ Type: scm.SC_ACTION_RESTART, Delay })),
  });
  set(scm.SERVICE_CONFIG_FAILURE_ACTIONS_FLAG, 'SERVICE_FAILURE_ACTIONS_FLAG', {
    fFailureActionsOnNonCrashFailures: 1,
  });
}

export async function isRegistered(api: Api): Promise<boolean> {
  const startType = await withService(api, scm.SERVICE_QUERY_CONFIG, (service) => {
    const config = Buffer.alloc(LARGEST_CONFIG);
    expect(api, api.QueryServiceConfigW(service, config, config.length, [0]));
    return koffi.decode(config, scm.QUERY_SERVICE_CONFIGW).dwStartType;
  });
  return startType === scm.SERVICE_AUTO_START;
}

/** Registers the command line to run at boot, in place of any earlier one, and starts it. */
export async function registerAndStart(api: Api, line: string): Promise<void> {
  // A service that was just unregistered keeps its name until it has stopped.
  const started = await keepTrying(PATIENCE_SECONDS, async () => {
    await create(api, line);
    const done = await withService(api, scm.SERVICE_ALL_ACCESS, async (service) => {
      if (!reconfigure(api, service, scm.SERVICE_AUTO_START, line)) return false;
      describeAndKeepAlive(api, service);
      const { result, lastError } = await inBackground(api, api.StartServiceW, service, 0, null);
      if (!result) check(api, 'service_failed', lastError, scm.ERROR_SERVICE_ALREADY_RUNNING);
      return true;
    });
    return done === true;
  });
  if (!started) throw failure(api, 'service_failed', scm.ERROR_SERVICE_MARKED_FOR_DELETE);
}

export async function unregisterAndStop(api: Api): Promise<void> {
  await withService(api, scm.SERVICE_ALL_ACCESS, async (service) => {
    // A deleted service can be opened until it stops, and must not look enabled meanwhile.
    reconfigure(api, service, scm.SERVICE_DISABLED, null);
    expect(api, api.DeleteService(service), scm.ERROR_SERVICE_MARKED_FOR_DELETE);
    // A service takes no orders while it starts. The caller may be the service itself, whose
    // handler needs this thread to be free.
    await keepTrying(PATIENCE_SECONDS, async () => {
      const status = { dwCurrentState: 0 };
      await inBackground(api, api.ControlService, service, scm.SERVICE_CONTROL_STOP, status);
      return status.dwCurrentState !== scm.SERVICE_START_PENDING;
    });
  });
}
