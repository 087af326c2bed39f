import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFingerprint } from '../../hooks';
import { useNow } from '../../hooks/useNow';
import { space } from '../../styles/tokens';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import PairingCode from './PairingCode';

interface CodePanelProps {
  title: string;
  code?: string;
  endsAt: number;
}

const TimeLeft = ({ endsAt }: { endsAt: number }) => {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.round((endsAt - useNow(1000).getTime()) / 1000));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Text variant="small" color="secondary" role="timer" center>
      {t('pairing.timeLeft', { time })}
    </Text>
  );
};

const CodePanel = ({ title, code = '', endsAt }: CodePanelProps) => {
  const { t } = useTranslation();
  const fingerprint = useFingerprint();
  return (
    <Stack gap="lg" style={styles.panel}>
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-live="polite" center>
          {title}
        </Text>
        <TimeLeft endsAt={endsAt} />
      </Stack>
      <PairingCode code={code} />
      {fingerprint !== null && (
        <Stack accessible>
          <Text variant="small" color="secondary" center>
            {t('pairing.fingerprint')}
          </Text>
          <Text mono center>
            {fingerprint}
          </Text>
        </Stack>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ panel: { paddingVertical: space.sm } });

export default CodePanel;
