/* Under Wine everyone is an administrator, and there is no desktop, UAC or real access list. */
#include "standIns.h"
#include <aclapi.h>
#include <sddl.h>
#include <shellapi.h>

EXPORT BOOL IsUserAnAdmin(void) { return !is_on("ordinary-user"); }

EXPORT HWND GetShellWindow(void) { return is_on("no-desktop") ? NULL : (HWND)1; }

EXPORT DWORD GetWindowThreadProcessId(HWND window, DWORD *process) {
  *process = GetCurrentProcessId();
  return GetCurrentThreadId();
}

EXPORT BOOL WTSQueryUserToken(ULONG session, HANDLE *token) {
  return !is_on("logged-out") && OpenProcessToken(GetCurrentProcess(), TOKEN_ALL_ACCESS, token);
}

EXPORT BOOL CreateProcessWithTokenW(HANDLE token, DWORD logon, LPCWSTR program, LPWSTR line, DWORD flags,
                                    void *environment, LPCWSTR folder, STARTUPINFOW *startup,
                                    PROCESS_INFORMATION *started) {
  add_fact(NULL, "started %ls", line);
  /* Wine would hand the address to a real browser. */
  if (wcsstr(program, L"rundll32")) line = NULL;
  return CreateProcessAsUserW(token, program, line, NULL, NULL, FALSE, flags, environment, folder, startup, started);
}

EXPORT BOOL ShellExecuteExW(SHELLEXECUTEINFOW *request) {
  SetLastError(is_on("uac-declined") ? ERROR_CANCELLED : ERROR_INVALID_PARAMETER);
  if (request->cbSize != sizeof *request || wcscmp(request->lpVerb, L"runas") ||
      GetLastError() == ERROR_CANCELLED)
    return FALSE;
  WCHAR line[2048];
  swprintf(line, 2048, L"\"%ls\" %ls", request->lpFile, request->lpParameters);
  STARTUPINFOW startup = {sizeof startup};
  PROCESS_INFORMATION started;
  turn("ordinary-user", FALSE);
  if (!CreateProcessW(NULL, line, NULL, NULL, FALSE, DETACHED_PROCESS, NULL, NULL, &startup, &started)) return FALSE;
  if (request->fMask & SEE_MASK_NOCLOSEPROCESS) request->hProcess = started.hProcess;
  return TRUE;
}

EXPORT DWORD SetNamedSecurityInfoW(LPWSTR name, SE_OBJECT_TYPE type, SECURITY_INFORMATION parts,
                                   PSID owner, PSID group, PACL dacl, PACL sacl) {
  if (type != SE_FILE_OBJECT || GetFileAttributesW(name) == INVALID_FILE_ATTRIBUTES) return ERROR_FILE_NOT_FOUND;
  SECURITY_DESCRIPTOR descriptor;
  char *text;
  InitializeSecurityDescriptor(&descriptor, SECURITY_DESCRIPTOR_REVISION);
  SetSecurityDescriptorDacl(&descriptor, TRUE, dacl, FALSE);
  if (parts & PROTECTED_DACL_SECURITY_INFORMATION) descriptor.Control |= SE_DACL_PROTECTED;
  ConvertSecurityDescriptorToStringSecurityDescriptorA(&descriptor, SDDL_REVISION_1, parts & 0xf, &text, NULL);
  add_fact(NULL, "acl %ls %s", name, text);
  LocalFree(text);
  return NO_ERROR;
}

/* Wine's service manager has no setting for restarts after a failure. */
EXPORT BOOL WINAPI ChangeServiceConfig2W(SC_HANDLE service, DWORD level, LPVOID value) {
  if (level == SERVICE_CONFIG_FAILURE_ACTIONS) {
    SERVICE_FAILURE_ACTIONSW *actions = value;
    add_fact(service, "restarts after %lu ms", actions->lpsaActions[0].Delay);
  }
  return TRUE;
}
