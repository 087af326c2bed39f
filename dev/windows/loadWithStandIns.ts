import path from 'node:path';
import koffi from 'koffi';
import { type LoadLibrary, loadLibrary } from '../../companion/windows/api';

/** Takes each call from the stand-ins where they have it, and otherwise from Wine. */
export const loadWithStandIns: LoadLibrary = (name) => ({
  func(prototype) {
    const standIns = koffi.load(path.join(import.meta.dirname, 'standIns.dll'));
    try {
      return standIns.func(prototype);
    } catch {
      return loadLibrary(name).func(prototype);
    }
  },
});
