import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palettes';
import { radius, space } from '../../styles/tokens';
import Button, { type Action } from './Button';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';
import Stack from './Stack';
import Text from './Text';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  /** The first is the fix that most people need. */
  actions?: Action[];
  onDismiss?(): void;
}

/** Says what is wrong, or worth knowing, and offers what puts it right. */
const Notice = ({ tone, icon, title, body, actions = [], onDismiss }: NoticeProps) => {
  const { t } = useTranslation();
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} color={tone} />
        <Stack grow gap="xs">
          <Text variant="strong" style={onDismiss && styles.besideClose}>
            {title}
          </Text>
          {body !== undefined && (
            <Text variant="small" color="secondary">
              {body}
            </Text>
          )}
        </Stack>
      </View>
      {actions.length > 0 && (
        <Stack row wrap gap="sm">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              tone={tone}
              kind={index ? 'outlined' : 'filled'}
              grow
            />
          ))}
        </Stack>
      )}
      {onDismiss && (
        <View style={styles.close}>
          <IconButton
            icon="close"
            color="secondary"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  message: { flexDirection: 'row', gap: space.md },
  besideClose: { paddingRight: space.xxxl },
  close: { position: 'absolute', top: 2, right: 2 },
});

export default Notice;
