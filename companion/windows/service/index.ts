import path from 'node:path';
import type { Service } from '../../core/platform';
import type { Api } from '../api';
import { PROGRAM_FILE } from '../names';
import { commandLine } from '../processes/commandLine';
import { runAsService } from './dispatcher';
import { copyProgram, NODE, removeCopies } from './programCopy';
import { isRegistered, registerAndStart, unregisterAndStop } from './registration';

export function createService(api: Api): Service {
  return {
    isEnabled: () => isRegistered(api),
    async enable() {
      const copy = await copyProgram(api);
      const program = [NODE, path.basename(PROGRAM_FILE)].map((name) => path.join(copy, name));
      await registerAndStart(api, commandLine([...program, 'service', 'run']));
      await removeCopies(api, copy);
    },
    async disable() {
      await unregisterAndStop(api);
      await removeCopies(api);
    },
    run: (body) => runAsService(api, body),
  };
}
