import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` instead of navigating when Android's back button is pressed. */
export function useBackButton(onPress: (() => void) | undefined): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress?.();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
