import { useTranslation } from 'react-i18next';
import Screen from '../components/ui/Screen';
import StateView from '../components/ui/StateView';
import { useRetryStartup } from '../hooks';
import { useAction } from '../hooks/useAction';

const StartupScreen = ({ failed }: { failed: boolean }) => {
  const { t } = useTranslation();
  const retry = useAction(useRetryStartup());
  return (
    <Screen>
      {failed ? (
        <StateView
          icon="alert-circle"
          tone="error"
          {...t('startup.failed', { returnObjects: true })}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <StateView icon="spinner" title={t('common.app')} />
      )}
    </Screen>
  );
};

export default StartupScreen;
