import type { Platform } from '../core/platform';
import { openAdapter } from './adapter';
import { createApi, type LoadLibrary, loadLibrary } from './api';
import { DataFolder } from './DataFolder';
import { createNetwork } from './network';
import { openBrowser, runAsUser } from './processes/asUser';
import { elevate } from './processes/elevate';
import { createService } from './service';

export function createWindowsPlatform(load: LoadLibrary = loadLibrary): Platform {
  const api = createApi(load);
  const data = new DataFolder(api);
  const network = createNetwork(api, data.file('suppressed.json'));
  return {
    os: 'windows',
    network,
    service: createService(api),
    keyFile: data.file('keys.dpapi', { sealed: true }),
    instanceFile: data.file('instance.json'),
    lockInstance: () => data.lock('instance.lock'),
    openAdapter: () => openAdapter(api),
    // The adapter and the filters die with their process, which leaves only suppressed routes.
    cleanUp: () => network.suppress([]),
    hasRights: () => api.IsUserAnAdmin() !== 0,
    elevate: (args) => elevate(api, args),
    openBrowser: (url) => openBrowser(api, url),
    runAsUser: (program, args) => runAsUser(api, program, args),
  };
}
