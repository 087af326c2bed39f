import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCopy } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import { space } from '../../styles/tokens';
import type { GroupCredentials } from '../../types/records';
import Fact from '../ui/Fact';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';

const GroupFacts = ({ group }: { group: GroupCredentials }) => {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const copy = useAction(useCopy());

  const handleCopy = async (text: string) => {
    if (await copy(text)) toast(t('common.copied'));
  };

  return (
    <Stack gap="xs" style={styles.facts}>
      {(['name', 'passphrase'] as const).map((part) => (
        <Fact
          key={part}
          label={t(`link.group.${part}.label`)}
          value={group[part]}
          mono
          trailing={
            <IconButton
              icon="copy-outline"
              color="accent"
              label={t(`link.group.${part}.copy`)}
              onPress={() => handleCopy(group[part])}
            />
          }
        />
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ facts: { marginRight: -space.md } });

export default GroupFacts;
