import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccessButtons from '../components/computers/AccessButtons';
import ComputerDisc from '../components/computers/ComputerDisc';
import ComputerLimits from '../components/computers/ComputerLimits';
import ComputerStatus from '../components/computers/ComputerStatus';
import RecentSessions from '../components/computers/RecentSessions';
import RenameSheet from '../components/computers/RenameSheet';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Fact from '../components/ui/Fact';
import IconButton from '../components/ui/IconButton';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import Stack from '../components/ui/Stack';
import StateView from '../components/ui/StateView';
import Text from '../components/ui/Text';
import DailyChart from '../components/usage/DailyChart';
import { useFeedback } from '../contexts/FeedbackContext';
import { useComputer, useComputerDays, useForgetComputer } from '../hooks';
import { useAction } from '../hooks/useAction';
import { useFormat } from '../hooks/useFormat';
import type { StackParams } from '../navigation/routes';

const History = ({ id }: { id: string }) => <DailyChart days={useComputerDays(id)} />;

const ComputerScreen = ({ route, navigation }: NativeStackScreenProps<StackParams, 'Computer'>) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { confirm } = useFeedback();
  const computer = useComputer(id);
  const forget = useAction(useForgetComputer());
  const [renaming, setRenaming] = useState(false);

  if (!computer) {
    return (
      <Screen title={t('computer.title')}>
        <StateView icon="trash-outline" tone="neutral" title={t('computer.forgotten')} />
      </Screen>
    );
  }

  const askToForget = async () => {
    const question = t('computer.forgetQuestion', { returnObjects: true, name: computer.name });
    if ((await confirm(question)) && (await forget(id))) navigation.goBack();
  };

  return (
    <Screen
      title={t('computer.title')}
      action={
        <IconButton
          icon="create-outline"
          label={t('computer.rename')}
          onPress={() => setRenaming(true)}
        />
      }
    >
      <Stack row gap="lg">
        <ComputerDisc os={computer.os} width={64} />
        <Stack grow>
          <Text variant="title" role="heading">
            {computer.name}
          </Text>
          <ComputerStatus computer={computer} />
        </Stack>
      </Stack>
      {computer.needsPairing && computer.status !== 'blocked' && (
        <Notice
          tone="warning"
          icon="key"
          {...t('computer.needsPairing', { returnObjects: true })}
          actions={[
            { label: t('computer.pairAgain'), onPress: () => navigation.navigate('Pairing') },
          ]}
        />
      )}
      <AccessButtons computer={computer} />
      <ComputerLimits computer={computer} />
      <Section title={t('computer.history')}>
        <History id={id} />
      </Section>
      <RecentSessions computerId={id} />
      <Section title={t('computer.details')}>
        <Card>
          <Fact label={t('computer.pairedAt')} value={format.date(new Date(computer.pairedAt))} />
          <Fact label={t('computer.fingerprint')} value={computer.fingerprint} mono />
          <Fact
            label={t('computer.serviceMode')}
            value={t(computer.serviceMode ? 'computer.serviceOn' : 'common.off')}
          />
        </Card>
      </Section>
      <Button
        kind="plain"
        tone="error"
        icon="trash-outline"
        label={t('computer.forget')}
        onPress={askToForget}
      />
      {renaming && <RenameSheet computer={computer} onClosed={() => setRenaming(false)} />}
    </Screen>
  );
};

export default ComputerScreen;
