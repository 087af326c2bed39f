import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  row?: boolean;
  /** A row whose ends part, and which wraps when they no longer fit. */
  spread?: boolean;
  wrap?: boolean;
  grow?: boolean;
  padded?: boolean;
}

const Stack = ({ gap, row, spread, wrap, grow, padded, style, ...rest }: StackProps) => (
  <View
    {...rest}
    style={[
      gap && (spread ? { columnGap: space[gap] } : { gap: space[gap] }),
      (row || spread) && styles.row,
      (wrap || spread) && styles.wrap,
      spread && styles.spread,
      grow && styles.grow,
      padded && styles.padded,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  padded: { padding: space.lg },
});

export default Stack;
