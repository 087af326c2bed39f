import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { Overlay } from '../../contexts/OverlayContext';
import { size, space } from '../../styles/tokens';
import Button from './Button';
import Card from './Card';
import Stack from './Stack';
import Text from './Text';

export interface Question {
  title: string;
  body: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  cancel?: string;
}

interface ConfirmDialogProps extends Question {
  onAnswer(agreed: boolean): void;
}

/** Asks before something that cannot be undone. */
const ConfirmDialog = ({ title, body, confirm, cancel, onAnswer }: ConfirmDialogProps) => {
  const { t } = useTranslation();
  const decline = () => onAnswer(false);
  return (
    <Overlay>
      <Modal
        visible
        onDismiss={decline}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.margin}
        contentContainerStyle={styles.frame}
      >
        <Card role="alertdialog" aria-label={title} style={styles.card}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="secondary">{body}</Text>
          </ScrollView>
          <Stack row wrap gap="sm">
            <Button
              kind="outlined"
              tone="neutral"
              label={cancel ?? t('common.cancel')}
              onPress={decline}
              grow
            />
            <Button tone="error" label={confirm} onPress={() => onAnswer(true)} grow />
          </Stack>
        </Card>
      </Modal>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  margin: { padding: space.xl, alignItems: 'center' },
  frame: { width: '100%', maxWidth: size.dialog, maxHeight: '100%' },
  card: { flexShrink: 1, gap: space.xl, padding: space.xl },
  words: { gap: space.sm },
});

export default ConfirmDialog;
