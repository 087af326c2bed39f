import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColors } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palettes';
import { radius, space } from '../../styles/tokens';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  kind?: 'filled' | 'outlined' | 'plain';
  /** `onTone` is for a button that sits on the accent. */
  tone?: Tone | 'onTone';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  large?: boolean;
  /** Shares a wrapping row with its neighbours. */
  grow?: boolean;
}

const Button = ({ kind = 'filled', tone = 'accent', icon, busy, grow, ...button }: ButtonProps) => {
  const colors = useColors();
  const onFill = tone === 'onTone' ? 'accent' : 'onTone';
  const ink = kind === 'filled' ? onFill : tone;
  const looks = {
    filled: { backgroundColor: colors[tone] },
    outlined: { borderWidth: 1, borderColor: colors[tone] },
    plain: { paddingHorizontal: space.md },
  };

  return (
    <Touchable
      aria-label={button.label}
      aria-busy={busy}
      disabled={button.disabled || busy}
      onPress={button.onPress}
      style={[styles.button, looks[kind], grow && styles.grow, button.large && styles.large]}
    >
      {busy && <ActivityIndicator size={18} color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} center>
        {button.label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.pill,
  },
  grow: { flexGrow: 1 },
  large: { minHeight: 56 },
});

export default Button;
