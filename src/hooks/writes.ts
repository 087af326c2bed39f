import { useMutation } from '@tanstack/react-query';
import type { Command } from '../store';
import * as commands from '../store/commands';
import { useStore } from './StoreProvider';

/** Makes a hook that runs a command as a mutation. Its error is a `Failure`. */
function write<Result, Input = void>(command: (input: Input) => Command<Result>) {
  return function useWrite() {
    const store = useStore();
    return useMutation({
      mutationFn: async (input: Input): Promise<Awaited<Result>> =>
        await store.dispatch(command(input)),
    });
  };
}

export const useStartSharing = write(commands.startSharing);
export const useStopSharing = write(commands.stopSharing);
export const useRetryGroup = write(commands.retryGroup);
export const useRenewGroup = write(commands.renewGroup);

export const useRequestPermission = write(commands.requestPermission);
export const useFixPermission = write(commands.fixPermission);
export const useOpenSettings = write(commands.openSettings);
export const useCopy = write(commands.copyText);

export const useOpenPairing = write(commands.openPairing);
export const useClosePairing = write(commands.closePairing);
export const useApprovePairing = write(commands.approvePairing);
export const useRejectPairing = write(commands.rejectPairing);

export const useUpdateComputer = write(commands.updateComputer);
export const useBlockComputer = write(commands.blockComputer);
export const useApproveComputer = write(commands.approveComputer);
export const useDisconnectComputer = write(commands.disconnectComputer);
export const useForgetComputer = write(commands.forgetComputer);

export const useSaveLimits = write(commands.saveLimits);
export const useResetUsage = write(commands.resetUsage);

export const useSetRoutingMode = write(commands.setRoutingMode);
export const useAddRules = write(commands.addRules);
export const useEditRule = write(commands.editRule);
export const useDeleteRule = write(commands.deleteRule);
export const useSaveDns = write(commands.saveDns);
export const useTestLookup = write(commands.testLookup);

export const useSaveSettings = write(commands.saveSettings);
export const useExportSettings = write(commands.exportSettings);

export const useDismissNotice = write(commands.dismissNotice);
export const useRetryStartup = write(commands.retryStartup);
export const useRetrySave = write(commands.retrySave);
export const useRetryKeychain = write(commands.openKeychain);
export const useRenewIdentity = write(commands.renewIdentity);
