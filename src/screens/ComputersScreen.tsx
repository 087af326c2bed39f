import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ComputerRow from '../components/computers/ComputerRow';
import ComputerStatus from '../components/computers/ComputerStatus';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import StateView from '../components/ui/StateView';
import Text from '../components/ui/Text';
import { useComputerMonth, useComputers } from '../hooks';
import { useFormat } from '../hooks/useFormat';
import { MAX_CONNECTED } from '../types/records';

const MonthUsage = ({ id }: { id: string }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { up, down } = useComputerMonth(id);
  return (
    <Text variant="small" color="secondary">
      {t('computers.monthAmount', { amount: format.bytes(up + down) })}
    </Text>
  );
};

const ComputersScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const computers = useComputers();
  const pair = { label: t('computers.pair'), onPress: () => navigation.navigate('Pairing') };
  const full = computers.filter(({ link }) => link).length >= MAX_CONNECTED;

  return (
    <Screen tab title={t('computers.title')}>
      {computers.length === 0 ? (
        <StateView
          icon="laptop-outline"
          {...t('computers.empty', { returnObjects: true })}
          action={pair}
        />
      ) : (
        <>
          {full && computers.length > MAX_CONNECTED && (
            <Notice
              tone="accent"
              icon="information-circle"
              {...t('computers.full', { returnObjects: true })}
            />
          )}
          <RowGroup>
            {computers.map((computer) => (
              <ComputerRow key={computer.id} computer={computer}>
                <ComputerStatus computer={computer}>
                  <MonthUsage id={computer.id} />
                </ComputerStatus>
              </ComputerRow>
            ))}
          </RowGroup>
          <Button icon="add" {...pair} />
        </>
      )}
    </Screen>
  );
};

export default ComputersScreen;
