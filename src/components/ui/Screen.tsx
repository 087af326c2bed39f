import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../styles/tokens';
import Header, { type HeaderProps } from './Header';

interface ScreenProps extends Partial<HeaderProps> {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** The child is a virtual list, which scrolls by itself and takes `columnStyle`. */
  list?: boolean;
  children: ReactNode;
}

const Screen = ({ title, footer, list, children, ...header }: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const clearOfBars = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: header.tab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, clearOfBars]}>
      {title !== undefined && <Header title={title} {...header} />}
      {list ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <>
          <Divider />
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.lg },
  content: { flexGrow: 1, gap: space.lg },
  footer: { gap: space.sm, paddingVertical: space.md },
});

export const columnStyle = styles.column;

export default Screen;
