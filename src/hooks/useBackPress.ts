import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back away from the navigator while `active`. */
export function useBackPress(handler: () => void, active = true) {
  const onPress = useEffectEvent(handler);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
