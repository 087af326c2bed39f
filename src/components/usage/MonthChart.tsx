import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCycleDays, useLimits } from '../../hooks';
import ChipChoice from '../ui/ChipChoice';
import Section from '../ui/Section';
import DailyChart from './DailyChart';

const CYCLES = ['current', 'previous'] as const;

const MonthChart = () => {
  const { t } = useTranslation();
  const [cycle, setCycle] = useState<(typeof CYCLES)[number]>('current');
  const days = useCycleDays(cycle);
  const { dailyBytes } = useLimits();
  const options = CYCLES.map((value) => ({ value, title: t(`usage.cycle.${value}`) }));

  return (
    <Section title={t('usage.byDay')}>
      <ChipChoice label={t('usage.byDay')} options={options} value={cycle} onChange={setCycle} />
      <DailyChart key={cycle} days={days} dailyLimit={dailyBytes} />
    </Section>
  );
};

export default MonthChart;
