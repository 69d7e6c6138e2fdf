import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` instead of navigating when Android's back button is pressed. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  // The latest subscription has priority, so a render must not renew it.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
