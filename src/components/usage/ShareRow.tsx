import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ComputerUsage } from '../../types/views';
import ComputerRow from '../computers/ComputerRow';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** One computer's part of this month. */
const ShareRow = ({ usage: { computer, today, month } }: { usage: ComputerUsage }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = {
    detail: t('usage.todayAmount', { amount: format.bytes(today.up + today.down) }),
    trailing: <Text variant="strong">{format.bytes(month.up + month.down)}</Text>,
  };

  if (computer) return <ComputerRow computer={computer} {...amounts} />;
  return (
    <Row
      title={t('usage.removed')}
      leading={<IconDisc icon="trash-outline" tone="neutral" />}
      {...amounts}
    />
  );
};

export default memo(ShareRow);
