import { computerChoicesSchema, type ComputerChanges } from '../../types/records';
import { checked, type AsyncCommand, type Command } from '../command';
import { selectComputer } from '../selectors/computers';
import { computerChanged } from '../slices/computersSlice';
import { computerForgotten } from '../slices/events';
import { commitWithSecret } from './keychain';

export const updateComputer =
  ({ id, changes }: { id: string; changes: ComputerChanges }): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit((state) => {
      const choices = checked(computerChoicesSchema, { ...selectComputer(state, id), ...changes });
      return computerChanged({ id, ...choices });
    });

export const blockComputer =
  (id: string): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(() => computerChanged({ id, status: 'blocked' }));

/** Only comparing codes can approve a computer that has no secret. Until then it is pending. */
export const approveComputer =
  (id: string): AsyncCommand =>
  (_, __, { saver }) =>
    saver.commit(({ secrets }) =>
      computerChanged({ id, status: secrets[id] ? 'approved' : 'pending' }),
    );

export const disconnectComputer =
  (computerId: string): Command =>
  (_, __, { engine }) =>
    engine.send({ type: 'disconnect', computerId });

export const forgetComputer = (id: string) =>
  commitWithSecret(id, null, () => computerForgotten(id));
