import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary';
import { FeedbackProvider } from './src/contexts/FeedbackContext';
import { OverlayProvider } from './src/contexts/OverlayContext';
import { themedStyles, ThemeProvider, useScheme } from './src/contexts/ThemeContext';
import { StoreProvider } from './src/hooks';
import i18n from './src/localization/i18n';
import AppNavigator from './src/navigation/AppNavigator';
import type { Store } from './src/store';
import { paperTheme } from './src/styles/libraryThemes';

/** An edge-to-edge window does not shrink for the keyboard, so this does, for screens and sheets alike. */
const Window = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const scheme = useScheme();
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={theme}>{children}</PaperProvider>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
};

const App = ({ store }: { store: Store }) => (
  <StoreProvider store={store}>
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <Window>
          <CrashBoundary>
            <OverlayProvider>
              <FeedbackProvider>
                <AppNavigator />
              </FeedbackProvider>
            </OverlayProvider>
          </CrashBoundary>
        </Window>
      </ThemeProvider>
    </I18nextProvider>
  </StoreProvider>
);

const useStyles = themedStyles((colors) => ({ window: { flex: 1, backgroundColor: colors.page } }));

export default App;
