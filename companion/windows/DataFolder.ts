import { closeSync, constants, openSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeFile } from 'atomically';
import { CompanionError, type ProblemCode } from '../core/errors';
import type { PrivateFile } from '../core/platform';
import type { Api, Call } from './api';
import { CRYPTPROTECT_LOCAL_MACHINE, CRYPTPROTECT_UI_FORBIDDEN } from './api/system';
import { failure } from './calls';
import { privateFolder, secureFolder } from './folders';

/** libuv's flag for opening a file with no sharing. Node passes it on but does not name it. */
const UV_FS_O_EXLOCK = 0x10000000;

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

/** The companion's files, which only administrators and the service can open. */
export class DataFolder {
  private secured = false;

  constructor(private readonly api: Api) {}

  /** A sealed file opens only on this computer, for an administrator and the service alike. */
  file(name: string, { sealed = false } = {}): PrivateFile {
    const { api } = this;
    return {
      read: async () => {
        try {
          const bytes = await readFile(this.pathOf(name));
          return (sealed ? this.throughDpapi(api.CryptUnprotectData, bytes) : bytes).toString();
        } catch (error) {
          if (codeOf(error) === 'ENOENT') return null;
          throw this.problemWith(name, 'keys_unreadable');
        }
      },
      write: async (text) => {
        try {
          this.secure();
          const bytes = Buffer.from(text);
          const seal = () =>
            this.throughDpapi(api.CryptProtectData, bytes, CRYPTPROTECT_LOCAL_MACHINE);
          await writeFile(this.pathOf(name), sealed ? seal() : bytes);
        } catch {
          throw this.problemWith(name, 'keys_unwritable');
        }
      },
      remove: () => rm(this.pathOf(name), { force: true }),
    };
  }

  /** Gives the lock's release, or null if another process holds it. It dies with the process. */
  lock(name: string): (() => void) | null {
    this.secure();
    try {
      const file = openSync(
        this.pathOf(name),
        constants.O_CREAT | constants.O_RDWR | UV_FS_O_EXLOCK,
      );
      return () => closeSync(file);
    } catch (error) {
      if (codeOf(error) === 'EBUSY') return null;
      throw error;
    }
  }

  private pathOf(name: string): string {
    return path.join(privateFolder(this.api, 'Data'), name);
  }

  private secure(): void {
    if (!this.secured) secureFolder(this.api, privateFolder(this.api, 'Data'));
    this.secured = true;
  }

  private problemWith(name: string, problem: ProblemCode): CompanionError {
    if (!this.api.IsUserAnAdmin()) return new CompanionError('no_rights');
    return new CompanionError(problem, this.pathOf(name));
  }

  private throughDpapi(call: Call<number>, bytes: Buffer, flags = 0): Buffer {
    const input = { cbData: bytes.length, pbData: bytes };
    const output = { cbData: 0, pbData: null };
    if (!call(input, null, null, null, null, flags | CRYPTPROTECT_UI_FORBIDDEN, output)) {
      throw failure(this.api, 'unexpected');
    }
    const result = Buffer.alloc(output.cbData);
    this.api.RtlMoveMemory(result, output.pbData, result.length);
    this.api.LocalFree(output.pbData);
    return result;
  }
}
