import { useNavigation } from '@react-navigation/native';

import { useOverlays, type ToastAction } from './overlayContext';

/** Returns a function that shows a toast whose `action` is valid only on the caller's screen. */
export function useScreenToast(): (message: string, action: ToastAction) => void {
  const navigation = useNavigation();
  const { showToast, hideToast } = useOverlays();
  return (message, action) => {
    if (!navigation.isFocused()) return showToast(message);
    showToast(message, action);
    // An effect would not do, because the caller can unmount before its screen loses the focus.
    const removeListener = navigation.addListener('blur', () => {
      removeListener();
      hideToast(action);
    });
  };
}
