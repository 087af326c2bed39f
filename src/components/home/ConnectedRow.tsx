import { useSpeed } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import type { ComputerView } from '../../types/views';
import ComputerRow from '../computers/ComputerRow';
import LinkBadge from '../computers/LinkBadge';
import Stack from '../ui/Stack';
import BothWays from '../usage/BothWays';

const Speed = ({ id }: { id: string }) => (
  <BothWays count={useSpeed(id)} show={useFormat().speed} />
);

const ConnectedRow = ({ computer }: { computer: ComputerView }) => (
  <ComputerRow computer={computer}>
    <Stack row>
      <LinkBadge computer={computer} />
    </Stack>
    <Speed id={computer.id} />
  </ComputerRow>
);

export default ConnectedRow;
