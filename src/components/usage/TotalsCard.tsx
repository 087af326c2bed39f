import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCycle } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import type { ByteCount } from '../../types/engine';
import type { UsageSummary } from '../../types/views';
import { dateOf } from '../../utils/cycles';
import Icon from '../ui/Icon';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import BothWays from './BothWays';

const Total = ({ label, count }: { label: string; count: ByteCount }) => {
  const format = useFormat();
  return (
    <Stack grow accessible>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="display" maxFontSizeMultiplier={1.1}>
        {format.bytes(count.up + count.down)}
      </Text>
      <BothWays count={count} show={format.bytes} />
    </Stack>
  );
};

const TotalsCard = ({ summary: { today, month, forecast } }: { summary: UsageSummary }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { last } = useCycle('current');
  const reachedOn = forecast?.limitReachedOn;
  const color = reachedOn ? 'warning' : 'secondary';

  return (
    <RowGroup>
      <Stack row padded gap="md" style={styles.totals}>
        <Total label={t('usage.daily')} count={today} />
        <Total label={t('usage.monthly')} count={month} />
      </Stack>
      {forecast && (
        <Stack row padded gap="md">
          <Icon name="trending-up" color={color} />
          <Text variant="small" color={color}>
            {t(reachedOn ? 'usage.forecast.limit' : 'usage.forecast.total', {
              day: format.longDay(dateOf(reachedOn ?? last)),
              total: format.bytes(forecast.cycleBytes),
            })}
          </Text>
        </Stack>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ totals: { alignItems: 'flex-start' } });

export default TotalsCard;
