import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApprovePairing, useRejectPairing } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import type { PairingRequest } from '../../types/engine';
import ComputerDisc from '../computers/ComputerDisc';
import Button from '../ui/Button';
import Checkbox from '../ui/Checkbox';
import Hint from '../ui/Hint';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';
import CodePanel from './CodePanel';

interface CompareStepProps {
  request: PairingRequest;
  endsAt: number;
  approved: boolean;
}

const CompareStep = ({ request, endsAt, approved }: CompareStepProps) => {
  const { t } = useTranslation();
  const approve = useAction(useApprovePairing());
  const reject = useAction(useRejectPairing());
  const [block, setBlock] = useState(false);

  const verdict = (
    <>
      <Checkbox label={t('pairing.block')} value={block} onChange={setBlock} />
      <Stack row wrap gap="sm">
        <Button
          kind="outlined"
          tone="error"
          label={t('pairing.reject')}
          onPress={() => reject({ block })}
          grow
        />
        <Button
          label={t('computer.approve')}
          disabled={block}
          busy={approved}
          onPress={approve}
          grow
        />
      </Stack>
    </>
  );

  return (
    <Screen title={t('pairing.title')} footer={verdict}>
      <RowGroup>
        <Row
          title={request.name}
          detail={t('pairing.asks', { os: t(`os.${request.os}`) })}
          leading={<ComputerDisc os={request.os} />}
        />
      </RowGroup>
      <CodePanel
        title={t(approved ? 'pairing.confirmThere' : 'pairing.question')}
        code={request.code}
        endsAt={endsAt}
      />
      <Hint>{t('pairing.warning')}</Hint>
    </Screen>
  );
};

export default CompareStep;
