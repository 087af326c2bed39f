import { useTranslation } from 'react-i18next';
import LimitsRow from '../components/settings/LimitsRow';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import StateView from '../components/ui/StateView';
import MonthChart from '../components/usage/MonthChart';
import ShareRow from '../components/usage/ShareRow';
import TotalsCard from '../components/usage/TotalsCard';
import { useFeedback } from '../contexts/FeedbackContext';
import { useResetUsage, useUsageSummary } from '../hooks';
import { useAction } from '../hooks/useAction';

const ResetRow = () => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const reset = useAction(useResetUsage());

  const askToReset = async () => {
    if (await confirm(t('usage.resetQuestion', { returnObjects: true }))) reset();
  };

  return (
    <Row
      icon="refresh"
      tone="error"
      title={t('usage.reset')}
      trailing={null}
      onPress={askToReset}
    />
  );
};

const Report = () => {
  const { t } = useTranslation();
  const summary = useUsageSummary();
  return (
    <>
      {summary.empty ? (
        <StateView icon="stats-chart-outline" {...t('usage.empty', { returnObjects: true })} />
      ) : (
        <>
          <TotalsCard summary={summary} />
          <MonthChart />
        </>
      )}
      {summary.computers.length > 0 && (
        <Section title={t('usage.byComputer')} aside={t('usage.monthly')}>
          <RowGroup>
            {summary.computers.map((usage) => (
              <ShareRow key={usage.computer?.id ?? 'removed'} usage={usage} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <LimitsRow />
        {!summary.empty && <ResetRow />}
      </RowGroup>
    </>
  );
};

const UsageScreen = () => (
  <Screen tab title={useTranslation().t('usage.title')}>
    <Report />
  </Screen>
);

export default UsageScreen;
