import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useToday } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../styles/tokens';
import type { DayTotal } from '../../types/views';
import { dateOf } from '../../utils/cycles';
import BarChart from '../charts/BarChart';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import BothWays from './BothWays';

interface DailyChartProps {
  days: DayTotal[];
  dailyLimit?: number | null;
}

/** A bar is narrower than a thumb, so the arrows reach each day too, also for a screen reader. */
const DailyChart = ({ days, dailyLimit = null }: DailyChartProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picked, setPicked] = useState<string>();

  const last = days.length - 1;
  const found = days.findIndex(({ date }) => date === (picked ?? today));
  const selected = found < 0 ? last : found;
  const select = (index: number) => setPicked(days[index].date);
  const bars = days.map(({ date, up, down }) => ({ date: dateOf(date), bytes: up + down }));
  const span = `${format.day(bars[0].date)} – ${format.day(bars[last].date)}`;
  const total = format.bytes(bars.reduce((sum, { bytes }) => sum + bytes, 0));

  return (
    <Card>
      <Stack row style={styles.readout}>
        <Stack grow accessible aria-live={picked && picked !== today ? 'polite' : 'off'}>
          <Text variant="small" color="secondary">
            {format.weekday(bars[selected].date)}
          </Text>
          <Text variant="title">{format.bytes(bars[selected].bytes)}</Text>
          <BothWays count={days[selected]} show={format.bytes} />
        </Stack>
        <IconButton
          icon="chevron-back"
          label={t('usage.previousDay')}
          disabled={selected === 0}
          onPress={() => select(selected - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('usage.nextDay')}
          disabled={selected === last}
          onPress={() => select(selected + 1)}
        />
      </Stack>
      <BarChart
        label={t('usage.chart', { span, total })}
        bars={bars}
        limit={dailyLimit}
        selected={selected}
        onSelect={select}
      />
      <Divider />
      <Stack spread gap="md" accessible>
        <Text color="secondary">{span}</Text>
        <Text variant="strong">{total}</Text>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({ readout: { marginRight: -space.md } });

export default DailyChart;
