import { mkdirSync } from 'node:fs';
import path from 'node:path';
import koffi from 'koffi';
import { CompanionError } from '../core/errors';
import type { Api } from './api';
import * as system from './api/system';
import { check, failure, writableText } from './calls';
import { PRODUCT } from './names';

/** Full control for SYSTEM and Administrators, inherited by all inside, and nothing for others. */
const ADMINISTRATORS_ONLY = 'D:P(A;OICI;FA;;;SY)(A;OICI;FA;;;BA)';

/**
 * In Program Files, since in ProgramData any user could make the folder first and so own it.
 * Windows is asked for the path, because a user can set the environment variable.
 */
export function privateFolder(api: Api, name: 'Data' | 'Service'): string {
  const found = [null];
  check(api, 'unexpected', api.SHGetKnownFolderPath(system.FOLDERID_ProgramFiles, 0, null, found));
  const programFiles = koffi.decode.string16(found[0]);
  api.CoTaskMemFree(found[0]);
  return path.join(programFiles, PRODUCT, name);
}

/** Makes the folder if need be, and shuts out everyone but administrators. */
export function secureFolder(api: Api, folder: string): void {
  if (!api.IsUserAnAdmin()) throw new CompanionError('no_rights');
  mkdirSync(folder, { recursive: true });
  const descriptor = [null];
  const parse = api.ConvertStringSecurityDescriptorToSecurityDescriptorW;
  if (!parse(ADMINISTRATORS_ONLY, system.SDDL_REVISION_1, descriptor, null)) {
    throw failure(api, 'unexpected');
  }
  const dacl = [null];
  api.GetSecurityDescriptorDacl(descriptor[0], [0], dacl, [0]);
  const parts = system.DACL_SECURITY_INFORMATION + system.PROTECTED_DACL_SECURITY_INFORMATION;
  const target = [writableText(folder), system.SE_FILE_OBJECT];
  const error = api.SetNamedSecurityInfoW(...target, parts, null, null, dacl[0], null);
  api.LocalFree(descriptor[0]);
  check(api, 'unexpected', error);
}
