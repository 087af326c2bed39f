import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { ComputerView } from '../../types/views';
import Badge from '../ui/Badge';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import LinkBadge from './LinkBadge';

interface ComputerStatusProps {
  computer: ComputerView;
  children?: ReactNode;
}

const TONES = { approved: 'neutral', pending: 'warning', blocked: 'error' } as const;
const MINUTE = 60_000;

/** The lines under a computer's name: its system, when it was last seen, and how it stands. */
const ComputerStatus = ({ computer, children }: ComputerStatusProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { os, status, link, lastSeenAt } = computer;

  const seen = () => {
    if (link?.state === 'active') return t('computers.seen.now');
    if (!lastSeenAt) return t('computers.seen.never');
    const at = new Date(lastSeenAt);
    if (now.getTime() - at.getTime() < MINUTE) return t('computers.seen.justNow');
    return t('computers.seen.ago', { ago: format.ago(at, now) });
  };

  return (
    <>
      <Text variant="small" color="secondary">
        {t(`os.${os}`)} · {seen()}
      </Text>
      {children}
      <Stack row wrap gap="xs" style={styles.badges}>
        <Badge tone={TONES[status]} label={t(`computers.status.${status}`)} />
        <LinkBadge computer={computer} />
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({ badges: { marginTop: 4 } });

export default ComputerStatus;
