import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { size, space } from '../../styles/tokens';
import Text from './Text';

interface ToastProps {
  message: string;
  onEnd(): void;
}

const Toast = ({ message, onEnd }: ToastProps) => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Portal>
      <Snackbar
        visible
        elevation={0}
        duration={Snackbar.DURATION_SHORT}
        onDismiss={onEnd}
        wrapperStyle={styles.toast}
      >
        <Text color="page" role="status">
          {message}
        </Text>
      </Snackbar>
    </Portal>
  );
};

const styles = StyleSheet.create({ toast: { bottom: size.tabBar + space.md } });

export default Toast;
