import koffi from 'koffi';
import { guid } from './types';

export const ERROR_FILE_NOT_FOUND = 2;
export const ERROR_ACCESS_DENIED = 5;
export const ERROR_ALREADY_EXISTS = 183;
export const ERROR_NO_MORE_ITEMS = 259;
export const ERROR_NOT_FOUND = 1168;
export const ERROR_OBJECT_ALREADY_EXISTS = 5010;

export const MAX_PATH = 260;
export const MOVEFILE_DELAY_UNTIL_REBOOT = 4;
export const INFINITE = 0xffffffff;
export const WAIT_OBJECT_0 = 0;
export const FORMAT_MESSAGE_IGNORE_INSERTS = 0x200;
export const FORMAT_MESSAGE_FROM_SYSTEM = 0x1000;

export const HKEY_LOCAL_MACHINE = 0xffffffff80000002n;
export const REG_DWORD = 4;

export const SDDL_REVISION_1 = 1;
export const SE_FILE_OBJECT = 1;
export const DACL_SECURITY_INFORMATION = 4;
export const PROTECTED_DACL_SECURITY_INFORMATION = 0x80000000;
export const CRYPTPROTECT_UI_FORBIDDEN = 1;
export const CRYPTPROTECT_LOCAL_MACHINE = 4;

export const PROCESS_QUERY_INFORMATION = 0x400;
export const TOKEN_DUPLICATE = 2;
export const MAXIMUM_ALLOWED = 0x2000000;
export const SecurityImpersonation = 2;
export const TokenPrimary = 1;
export const CREATE_UNICODE_ENVIRONMENT = 0x400;
export const STARTF_USESHOWWINDOW = 1;
export const STARTF_FORCEOFFFEEDBACK = 0x80;
export const SW_HIDE = 0;
export const SW_SHOWNORMAL = 1;
export const SEE_MASK_NOCLOSEPROCESS = 0x40;
export const SEE_MASK_NOASYNC = 0x100;
export const COINIT_APARTMENTTHREADED = 2;
export const COINIT_DISABLE_OLE1DDE = 4;

export const FOLDERID_ProgramFiles = guid('905e63b6-c1bf-494e-b29c-65b732d3d21a');

export const DATA_BLOB = koffi.struct('DATA_BLOB', { cbData: 'DWORD', pbData: 'PVOID' });
koffi.opaque('CRYPTPROTECT_PROMPTSTRUCT');
koffi.opaque('SECURITY_ATTRIBUTES');

export const STARTUPINFOW = koffi.struct('STARTUPINFOW', {
  cb: 'DWORD',
  lpReserved: 'PVOID',
  lpDesktop: 'LPCWSTR',
  lpTitle: 'LPCWSTR',
  _geometry: 'DWORD[7]',
  dwFlags: 'DWORD',
  wShowWindow: 'WORD',
  _handles: 'UINT64[4]',
});

export const PROCESS_INFORMATION = koffi.struct('PROCESS_INFORMATION', {
  hProcess: 'HANDLE',
  hThread: 'HANDLE',
  dwProcessId: 'DWORD',
  dwThreadId: 'DWORD',
});

export const SHELLEXECUTEINFOW = koffi.struct('SHELLEXECUTEINFOW', {
  cbSize: 'DWORD',
  fMask: 'ULONG',
  hwnd: 'HWND',
  lpVerb: 'LPCWSTR',
  lpFile: 'LPCWSTR',
  lpParameters: 'LPCWSTR',
  lpDirectory: 'LPCWSTR',
  nShow: 'int',
  _unused: 'UINT64[6]',
  hProcess: 'HANDLE',
});

export const kernel32 = [
  'DWORD GetLastError(void)',
  'DWORD FormatMessageW(DWORD flags, const void *source, DWORD id, DWORD language, LPWSTR text, DWORD size, va_list *inserts)',
  'UINT GetSystemDirectoryW(LPWSTR path, UINT size)',
  'HMODULE GetModuleHandleW(LPCWSTR name)',
  'FARPROC GetProcAddress(HMODULE module, const char *name)',
  'HANDLE CreateEventW(SECURITY_ATTRIBUTES *security, BOOL manualReset, BOOL set, LPCWSTR name)',
  'BOOL SetEvent(HANDLE event)',
  'DWORD WaitForSingleObject(HANDLE object, DWORD milliseconds)',
  'BOOL CloseHandle(HANDLE object)',
  'HANDLE LocalFree(HANDLE memory)',
  'void RtlMoveMemory(void *to, const void *from, size_t length)',
  'HANDLE OpenProcess(DWORD access, BOOL inherit, DWORD id)',
  'BOOL GetExitCodeProcess(HANDLE process, _Out_ DWORD *status)',
  'BOOL TerminateProcess(HANDLE process, UINT status)',
  'BOOL MoveFileExW(LPCWSTR from, LPCWSTR to, DWORD flags)',
  'DWORD WTSGetActiveConsoleSessionId(void)',
] as const;

export const advapi32 = [
  'LONG RegSetKeyValueW(HKEY root, LPCWSTR key, LPCWSTR name, DWORD type, const void *data, DWORD size)',
  'BOOL ConvertStringSecurityDescriptorToSecurityDescriptorW(LPCWSTR text, DWORD revision, _Out_ PVOID *descriptor, ULONG *size)',
  'BOOL GetSecurityDescriptorDacl(PVOID descriptor, _Out_ BOOL *present, _Out_ PACL *dacl, _Out_ BOOL *defaulted)',
  'DWORD SetNamedSecurityInfoW(LPWSTR name, SE_OBJECT_TYPE type, DWORD parts, PVOID owner, PVOID group, PACL dacl, PACL sacl)',
  'BOOL OpenProcessToken(HANDLE process, DWORD access, _Out_ HANDLE *token)',
  'BOOL DuplicateTokenEx(HANDLE token, DWORD access, SECURITY_ATTRIBUTES *security, SECURITY_IMPERSONATION_LEVEL level, TOKEN_TYPE type, _Out_ HANDLE *copy)',
  'BOOL CreateProcessWithTokenW(HANDLE token, DWORD logon, LPCWSTR program, LPWSTR line, DWORD flags, PVOID environment, LPCWSTR folder, STARTUPINFOW *startup, _Out_ PROCESS_INFORMATION *started)',
  'BOOL CreateProcessAsUserW(HANDLE token, LPCWSTR program, LPWSTR line, SECURITY_ATTRIBUTES *process, SECURITY_ATTRIBUTES *thread, BOOL inherit, DWORD flags, PVOID environment, LPCWSTR folder, STARTUPINFOW *startup, _Out_ PROCESS_INFORMATION *started)',
] as const;

export const crypt32 = [
  'BOOL CryptProtectData(DATA_BLOB *input, LPCWSTR description, DATA_BLOB *entropy, PVOID reserved, CRYPTPROTECT_PROMPTSTRUCT *prompt, DWORD flags, _Out_ DATA_BLOB *output)',
  'BOOL CryptUnprotectData(DATA_BLOB *input, LPWSTR *description, DATA_BLOB *entropy, PVOID reserved, CRYPTPROTECT_PROMPTSTRUCT *prompt, DWORD flags, _Out_ DATA_BLOB *output)',
] as const;

export const shell32 = [
  'BOOL IsUserAnAdmin(void)',
  'BOOL ShellExecuteExW(_Inout_ SHELLEXECUTEINFOW *request)',
  'HRESULT SHGetKnownFolderPath(const GUID *folder, DWORD flags, HANDLE token, _Out_ LPWSTR *path)',
] as const;

export const ole32 = [
  'HRESULT CoInitializeEx(PVOID reserved, DWORD model)',
  'void CoTaskMemFree(PVOID memory)',
] as const;

export const user32 = [
  'HWND GetShellWindow(void)',
  'DWORD GetWindowThreadProcessId(HWND window, _Out_ DWORD *process)',
] as const;

export const userenv = [
  'BOOL CreateEnvironmentBlock(_Out_ PVOID *environment, HANDLE token, BOOL inherit)',
  'BOOL DestroyEnvironmentBlock(PVOID environment)',
] as const;

export const wtsapi32 = ['BOOL WTSQueryUserToken(ULONG session, _Out_ HANDLE *token)'] as const;
