import { useQuery } from '@tanstack/react-query';
import type { State } from '../store';
import * as select from '../store/selectors';
import { useStore } from './StoreProvider';

/** Makes a hook that gives a selector's result, from the first render on. */
function read<Data, Args extends string[]>(
  name: string,
  selector: (state: State, ...args: Args) => Data,
) {
  return function useRead(...args: Args): Data {
    const store = useStore();
    const current = () => selector(store.getState(), ...args);
    const query = useQuery({ queryKey: [name, ...args], queryFn: current, initialData: current });
    return query.data as Data;
  };
}

export const useStartup = read('startup', (state) => state.storage.startup);
export const useDeviceInfo = read('deviceInfo', (state) => state.device.info);
export const usePermissions = read('permissions', (state) => state.device.permissions);
export const useSharing = read('sharing', select.selectSharing);
export const useTransports = read('transports', select.selectTransports);
export const useNotices = read('notices', select.selectNotices);

export const usePairing = read('pairing', (state) => state.pairing);
export const useFingerprint = read('fingerprint', (state) => state.engine.fingerprint);

export const useComputers = read('computers', select.selectComputers);
export const useConnectedComputers = read('connectedComputers', select.selectConnectedComputers);
export const useComputer = read('computer', select.selectComputer);

export const useToday = read('today', select.selectToday);
export const useCycle = read('cycle', select.selectCycle);

export const useLimits = read('limits', (state) => state.limits);
export const useRouting = read('routing', (state) => state.routing);
export const useUnresolvedRules = read('unresolvedRules', (state) => state.engine.unresolvedRules);
export const useDns = read('dns', (state) => state.dns);
export const useSettings = read('settings', (state) => state.settings);

// These change each second while bytes move, so they belong in small components.
export const useSpeed = read('speed', select.selectSpeed);
export const useSpeedHistory = read('speedHistory', (state) => state.speeds.history);
export const useAllowances = read('allowances', select.selectAllowances);
export const useUsageSummary = read('usageSummary', select.selectUsageSummary);
export const useCycleDays = read('cycleDays', select.selectCycleDays);
export const useComputerMonth = read('computerMonth', select.selectComputerMonth);
export const useComputerDays = read('computerDays', select.selectComputerDays);
export const useRecentSessions = read('recentSessions', select.selectRecentSessions);

/** The store's own clock, which its deadlines and dates go by. */
export const useClock = () => useStore().now;
