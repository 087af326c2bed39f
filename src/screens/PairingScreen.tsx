import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import CompareStep from '../components/pairing/CompareStep';
import WaitingStep from '../components/pairing/WaitingStep';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import StateView, { type StateViewProps } from '../components/ui/StateView';
import { useClosePairing, useOpenPairing, usePairing } from '../hooks';

const PairingScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairing = usePairing();
  const open = useOpenPairing().mutate;
  const close = useClosePairing().mutate;

  useEffect(() => {
    open();
    return () => close();
  }, [open, close]);

  const retry = { label: t('common.retry'), onPress: () => open() };
  const outcome = (view: StateViewProps) => (
    <Screen
      title={t('pairing.title')}
      footer={
        <Button
          kind={view.action ? 'outlined' : 'filled'}
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }
    >
      <StateView {...view} />
    </Screen>
  );

  switch (pairing.phase) {
    case 'closed':
      return (
        <Screen title={t('pairing.title')}>
          <StateView icon="spinner" title={t('pairing.opening')} />
        </Screen>
      );
    case 'waiting':
      return <WaitingStep {...pairing} />;
    case 'comparing':
    case 'confirming':
    case 'saving':
      return (
        <CompareStep
          key={pairing.request.attempt}
          {...pairing}
          approved={pairing.phase !== 'comparing'}
        />
      );
    case 'paired':
      return outcome({
        icon: 'checkmark',
        tone: 'success',
        title: t('pairing.paired.title', { name: pairing.name }),
        body: t('pairing.paired.body'),
      });
    case 'rejected': {
      const verdict = pairing.blocked ? 'blocked' : 'rejected';
      return outcome({
        icon: pairing.blocked ? 'ban' : 'close',
        tone: 'neutral',
        title: t(`pairing.${verdict}.title`, { name: pairing.name }),
        body: t(`pairing.${verdict}.body`),
        action: retry,
      });
    }
    case 'timeout':
      return outcome({
        icon: 'hourglass-outline',
        tone: 'warning',
        ...t('pairing.timeout', { returnObjects: true }),
        action: retry,
      });
    case 'failed':
      return outcome({
        icon: 'alert',
        tone: 'error',
        title: t('pairing.failed'),
        body: t(`failure.${pairing.cause}`),
        action: retry,
      });
  }
};

export default PairingScreen;
