import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../package.json';
import Logo from '../components/Logo';
import Card from '../components/ui/Card';
import Fact from '../components/ui/Fact';
import Hint from '../components/ui/Hint';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';
import Text from '../components/ui/Text';
import { useDeviceInfo, useFingerprint } from '../hooks';

const AboutScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useDeviceInfo();
  const fingerprint = useFingerprint();

  return (
    <Screen title={t('about.title')}>
      <Stack gap="xs" padded style={styles.brand}>
        <Logo width={72} />
        <Text variant="figure">{t('common.app')}</Text>
        <Text color="secondary">{t('about.version', { version })}</Text>
      </Stack>
      <Card>
        <Fact label={t('about.phoneName')} value={name} />
        {fingerprint !== null && <Fact label={t('pairing.fingerprint')} value={fingerprint} mono />}
      </Card>
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <Hint>{t('onboarding.carrier.body')}</Hint>
    </Screen>
  );
};

const styles = StyleSheet.create({ brand: { alignItems: 'center' } });

export default AboutScreen;
