/**
 * The calls, structures and constants of Windows, under Microsoft's names, so that a test can hold
 * each against the headers. A member whose name starts with `_` spans fields that we never touch.
 */
import path from 'node:path';
import koffi, { type KoffiFunc, type LibraryHandle } from 'koffi';
import { CompanionError } from '../../core/errors';
import { PROGRAM_FOLDER } from '../names';
import { fwpuclnt } from './filtering';
import { dnsapi, iphlpapi } from './ipHelper';
import * as services from './services';
import * as system from './system';
import type { Pointer } from './types';
import { wintun } from './wintun';
import { wcmapi, wlanapi } from './wlan';

/** Opens a DLL, named without its extension. */
export type LoadLibrary = (name: string) => { func(prototype: string): unknown };

type NameOf<Prototype> = Prototype extends `${string} ${infer Name}(${string}` ? Name : never;
type Integer = 'BOOL' | 'DWORD' | 'HRESULT' | 'LONG' | 'UINT' | 'ULONG';
type ResultOf<Prototype> = Prototype extends `${Integer} ${string}`
  ? number
  : Prototype extends `void ${string}`
    ? void
    : Pointer;
export type Call<Result> = KoffiFunc<(...args: unknown[]) => Result>;

const LIBRARIES = {
  advapi32: [...system.advapi32, ...services.advapi32],
  crypt32: system.crypt32,
  kernel32: system.kernel32,
  ole32: system.ole32,
  shell32: system.shell32,
  user32: system.user32,
  userenv: system.userenv,
  wtsapi32: system.wtsapi32,
  dnsapi,
  fwpuclnt,
  iphlpapi,
  wcmapi,
  wintun,
  wlanapi,
};

export type Api = {
  [P in (typeof LIBRARIES)[keyof typeof LIBRARIES][number] as NameOf<P>]: Call<ResultOf<P>>;
};

/** Each call is bound, and its DLL loaded, on first use. */
export function createApi(load: LoadLibrary): Api {
  const api = {};
  for (const [library, prototypes] of Object.entries(LIBRARIES)) {
    for (const prototype of prototypes) {
      const name = prototype.slice(prototype.indexOf(' ') + 1, prototype.indexOf('('));
      const get = () => {
        const value = load(library).func(prototype);
        Object.defineProperty(api, name, { value });
        return value;
      };
      Object.defineProperty(api, name, { get, configurable: true });
    }
  }
  return api as Api;
}

export function systemFolder(api: Api): string {
  const text = Buffer.alloc(system.MAX_PATH * 2);
  return text.toString('utf16le', 0, api.GetSystemDirectoryW(text, system.MAX_PATH) * 2);
}

/** Loads by full path, so that a DLL planted in the working folder never runs with our rights. */
export function loadLibrary(name: string): LibraryHandle {
  if (name === 'kernel32') return koffi.load('kernel32.dll');
  if (name !== 'wintun') {
    return koffi.load(path.join(systemFolder(createApi(loadLibrary)), `${name}.dll`));
  }
  const file = path.join(PROGRAM_FOLDER, 'wintun.dll');
  try {
    return koffi.load(file);
  } catch {
    throw new CompanionError('no_wintun', file);
  }
}
