import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import type { Palette } from '../../styles/palettes';
import { textStyles, type TextVariant } from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  mono?: boolean;
  center?: boolean;
}

const Text = ({ variant = 'body', color = 'text', mono, center, style, ...rest }: TextProps) => (
  <NativeText
    {...rest}
    style={[
      styles.text,
      styles[variant],
      mono && styles.mono,
      center && styles.center,
      { color: useColors()[color] },
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  ...textStyles,
  text: { flexShrink: 1, maxWidth: '100%' },
  mono: { fontFamily: 'monospace' },
  center: { textAlign: 'center' },
});

export default Text;
