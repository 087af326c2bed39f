import koffi from 'koffi';
import './types';

export const ERROR_SERVICE_ALREADY_RUNNING = 1056;
export const ERROR_SERVICE_DOES_NOT_EXIST = 1060;
export const ERROR_SERVICE_MARKED_FOR_DELETE = 1072;
export const ERROR_SERVICE_EXISTS = 1073;
export const ERROR_EXCEPTION_IN_SERVICE = 1064;

export const SC_MANAGER_CONNECT = 1;
export const SC_MANAGER_CREATE_SERVICE = 2;
export const SERVICE_QUERY_CONFIG = 1;
export const SERVICE_ALL_ACCESS = 0xf01ff;
export const SERVICE_WIN32_OWN_PROCESS = 0x10;
export const SERVICE_AUTO_START = 2;
export const SERVICE_DISABLED = 4;
export const SERVICE_ERROR_NORMAL = 1;
export const SERVICE_NO_CHANGE = 0xffffffff;
export const SERVICE_CONFIG_DESCRIPTION = 1;
export const SERVICE_CONFIG_FAILURE_ACTIONS = 2;
export const SERVICE_CONFIG_FAILURE_ACTIONS_FLAG = 4;
export const SC_ACTION_RESTART = 1;

export const SERVICE_STOPPED = 1;
export const SERVICE_START_PENDING = 2;
export const SERVICE_STOP_PENDING = 3;
export const SERVICE_RUNNING = 4;
export const SERVICE_ACCEPT_STOP = 1;
export const SERVICE_ACCEPT_SHUTDOWN = 4;
export const SERVICE_CONTROL_STOP = 1;
export const SERVICE_CONTROL_SHUTDOWN = 5;

export const SERVICE_STATUS = koffi.struct('SERVICE_STATUS', {
  dwServiceType: 'DWORD',
  dwCurrentState: 'DWORD',
  dwControlsAccepted: 'DWORD',
  dwWin32ExitCode: 'DWORD',
  dwServiceSpecificExitCode: 'DWORD',
  dwCheckPoint: 'DWORD',
  dwWaitHint: 'DWORD',
});

export const SERVICE_TABLE_ENTRYW = koffi.struct('SERVICE_TABLE_ENTRYW', {
  lpServiceName: 'LPCWSTR',
  lpServiceProc: 'PVOID',
});

export const QUERY_SERVICE_CONFIGW = koffi.struct('QUERY_SERVICE_CONFIGW', {
  dwServiceType: 'DWORD',
  dwStartType: 'DWORD',
  _rest: 'UINT64[7]',
});

export const SERVICE_DESCRIPTIONW = koffi.struct('SERVICE_DESCRIPTIONW', {
  lpDescription: 'LPCWSTR',
});

export const SC_ACTION = koffi.struct('SC_ACTION', { Type: 'int', Delay: 'DWORD' });

export const SERVICE_FAILURE_ACTIONSW = koffi.struct('SERVICE_FAILURE_ACTIONSW', {
  dwResetPeriod: 'DWORD',
  lpRebootMsg: 'LPCWSTR',
  lpCommand: 'LPCWSTR',
  cActions: 'DWORD',
  lpsaActions: 'SC_ACTION *',
});

export const SERVICE_FAILURE_ACTIONS_FLAG = koffi.struct('SERVICE_FAILURE_ACTIONS_FLAG', {
  fFailureActionsOnNonCrashFailures: 'BOOL',
});

export const advapi32 = [
  'SC_HANDLE OpenSCManagerW(LPCWSTR machine, LPCWSTR database, DWORD access)',
  'SC_HANDLE OpenServiceW(SC_HANDLE manager, LPCWSTR name, DWORD access)',
  'SC_HANDLE CreateServiceW(SC_HANDLE manager, LPCWSTR name, LPCWSTR title, DWORD access, DWORD type, DWORD start, DWORD onError, LPCWSTR line, LPCWSTR group, DWORD *tag, LPCWSTR dependencies, LPCWSTR account, LPCWSTR password)',
  'BOOL ChangeServiceConfigW(SC_HANDLE service, DWORD type, DWORD start, DWORD onError, LPCWSTR line, LPCWSTR group, DWORD *tag, LPCWSTR dependencies, LPCWSTR account, LPCWSTR password, LPCWSTR title)',
  'BOOL ChangeServiceConfig2W(SC_HANDLE service, DWORD setting, PVOID value)',
  'BOOL QueryServiceConfigW(SC_HANDLE service, QUERY_SERVICE_CONFIGW *config, DWORD size, _Out_ DWORD *needed)',
  'BOOL StartServiceW(SC_HANDLE service, DWORD count, LPCWSTR *args)',
  'BOOL ControlService(SC_HANDLE service, DWORD control, _Out_ SERVICE_STATUS *status)',
  'BOOL DeleteService(SC_HANDLE service)',
  'BOOL CloseServiceHandle(SC_HANDLE handle)',
  'BOOL StartServiceCtrlDispatcherW(const SERVICE_TABLE_ENTRYW *table)',
  'SERVICE_STATUS_HANDLE RegisterServiceCtrlHandlerW(LPCWSTR name, LPHANDLER_FUNCTION handler)',
  'BOOL SetServiceStatus(SERVICE_STATUS_HANDLE service, SERVICE_STATUS *status)',
] as const;
