import { useTranslation } from 'react-i18next';
import { useApproveComputer, useBlockComputer, useDisconnectComputer } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import type { ComputerView } from '../../types/views';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

const AccessButtons = ({
  computer: { id, status, link, needsPairing },
}: {
  computer: ComputerView;
}) => {
  const { t } = useTranslation();
  const approve = useAction(useApproveComputer());
  const block = useAction(useBlockComputer());
  const disconnect = useAction(useDisconnectComputer());
  const blocked = status === 'blocked';

  return (
    <Stack row wrap gap="sm">
      {link && (
        <Button
          kind="outlined"
          label={t('computer.disconnect')}
          onPress={() => disconnect(id)}
          grow
        />
      )}
      {(blocked || (status === 'pending' && !needsPairing)) && (
        <Button
          label={t(needsPairing ? 'computer.unblock' : 'computer.approve')}
          onPress={() => approve(id)}
          grow
        />
      )}
      {!blocked && (
        <Button
          kind="outlined"
          tone="error"
          label={t('computer.block')}
          onPress={() => block(id)}
          grow
        />
      )}
    </Stack>
  );
};

export default AccessButtons;
