import type { Api } from '../api';
import * as system from '../api/system';
import { failure } from '../calls';
import { PROGRAM_FILE } from '../names';
import { commandLine } from './commandLine';
import { waitForExit } from './waitForExit';

/** Runs this program again through UAC. It cannot share our console, so it shows none. */
export async function elevate(api: Api, args: string[]): Promise<number> {
  api.CoInitializeEx(null, system.COINIT_APARTMENTTHREADED | system.COINIT_DISABLE_OLE1DDE);
  const request = {
    cbSize: system.SHELLEXECUTEINFOW.size,
    fMask: system.SEE_MASK_NOCLOSEPROCESS | system.SEE_MASK_NOASYNC,
    lpVerb: 'runas',
    lpFile: process.execPath,
    lpParameters: commandLine([PROGRAM_FILE, ...args]),
    nShow: system.SW_HIDE,
    hProcess: null,
  };
  if (!api.ShellExecuteExW(request) || !request.hProcess) throw failure(api, 'elevation_failed');
  return waitForExit(api, request.hProcess);
}
