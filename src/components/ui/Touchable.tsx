import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../../contexts/ThemeContext';
import { size } from '../../styles/tokens';

interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: large enough for a thumb, and rippling when pressed. */
const Touchable = ({ onPress, disabled, style, children, ...rest }: TouchableProps) => (
  <TouchableRipple
    role="button"
    {...rest}
    borderless
    rippleColor={useColors().pressed}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.target, disabled && styles.disabled, style]}
  >
    <>{children}</>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});

export default Touchable;
