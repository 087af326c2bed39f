import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { Tone } from '../../styles/palettes';
import { space } from '../../styles/tokens';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colours the icon and the title, for a row that acts at once. */
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this says otherwise. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Goes under the title. */
  children?: ReactNode;
}

const Row = (props: RowProps) => {
  const { title, detail, icon, tone, leading, trailing, onPress, children, ...access } = props;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="secondary" />;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={tone ?? 'secondary'} /> : leading}
      <View style={styles.words}>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        {children}
        {detail !== undefined && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return onPress ? (
    <Touchable {...access} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});

export default Row;
