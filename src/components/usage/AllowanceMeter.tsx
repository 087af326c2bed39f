import { useTranslation } from 'react-i18next';
import { useLimits } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import type { Allowance } from '../../types/engine';
import Meter from '../ui/Meter';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

interface AllowanceMeterProps extends Allowance {
  label: string;
}

const AllowanceMeter = ({ label, used, limit }: AllowanceMeterProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { warnPercent } = useLimits();
  const share = limit === null ? 0 : used / limit;
  const below = share * 100 < warnPercent ? 'accent' : 'warning';

  return (
    <Stack gap="sm">
      <Stack spread gap="md" accessible>
        <Text>{label}</Text>
        <Text color="secondary">
          <Text variant="strong">{format.bytes(used)}</Text>{' '}
          {limit === null ? t('usage.noLimit') : t('usage.ofLimit', { limit: format.bytes(limit) })}
        </Text>
      </Stack>
      {limit !== null && <Meter label={label} share={share} tone={share < 1 ? below : 'error'} />}
    </Stack>
  );
};

export default AllowanceMeter;
