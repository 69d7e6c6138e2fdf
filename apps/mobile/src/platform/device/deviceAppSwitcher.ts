import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs the app's snapshot. Android's FLAG_SECURE omits it, and also blocks screenshots. */
export function hideInAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY).catch(console.warn);
    return () => void disableAppSwitcherProtectionAsync().catch(console.warn);
  }
  preventScreenCaptureAsync().catch(console.warn);
  return () => void allowScreenCaptureAsync().catch(console.warn);
}
