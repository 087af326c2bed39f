import { CompanionError, type ProblemCode } from '../../companion/core/errors';
import type { Platform, PrivateFile } from '../../companion/core/platform';

/** `onWrite` lets the caller keep the text, and hand it in again later. */
export function memoryFile(
  text: string | null = null,
  onWrite: (text: string | null) => void = () => {},
): PrivateFile {
  return {
    read: async () => text,
    write: async (written) => onWrite((text = written)),
    remove: async () => onWrite((text = null)),
  };
}

const lacks = (code: ProblemCode) => () => Promise.reject(new CompanionError(code));

/** A computer with no desktop, service manager or adb around the given parts. */
export function standInPlatform(
  parts: Pick<Platform, 'os' | 'network' | 'keyFile' | 'openAdapter'>,
): Platform {
  return {
    service: {
      isEnabled: async () => false,
      enable: lacks('no_service_manager'),
      disable: lacks('no_service_manager'),
      run: lacks('no_service_manager'),
    },
    instanceFile: memoryFile(),
    lockInstance: () => () => {},
    cleanUp: async () => {},
    hasRights: () => true,
    elevate: lacks('elevation_failed'),
    openBrowser: lacks('no_browser'),
    runAsUser: async () => null,
    ...parts,
  };
}
