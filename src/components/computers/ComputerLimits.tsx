import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputerMonth } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import type { Computer } from '../../types/records';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import AllowanceMeter from '../usage/AllowanceMeter';
import ComputerLimitSheet, { type ComputerLimit } from './ComputerLimitSheet';

const MonthMeter = ({ computer }: { computer: Computer }) => {
  const { t } = useTranslation();
  const { up, down } = useComputerMonth(computer.id);
  return (
    <AllowanceMeter label={t('usage.monthly')} used={up + down} limit={computer.monthlyCapBytes} />
  );
};

const ComputerLimits = ({ computer }: { computer: Computer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<ComputerLimit | null>(null);
  const { speedLimitKbps, monthlyCapBytes } = computer;

  return (
    <>
      <RowGroup>
        <Stack padded>
          <MonthMeter computer={computer} />
        </Stack>
        <Row
          icon="calendar-outline"
          title={t('computer.monthlyCapBytes.title')}
          detail={monthlyCapBytes === null ? t('common.off') : format.bytes(monthlyCapBytes)}
          onPress={() => setEditing('monthlyCapBytes')}
        />
        <Row
          icon="speedometer-outline"
          title={t('computer.speedLimitKbps.title')}
          detail={speedLimitKbps === null ? t('common.off') : format.kbps(speedLimitKbps)}
          onPress={() => setEditing('speedLimitKbps')}
        />
      </RowGroup>
      {editing && (
        <ComputerLimitSheet computer={computer} which={editing} onClosed={() => setEditing(null)} />
      )}
    </>
  );
};

export default ComputerLimits;
