import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from '../lifecycle';

/** iOS reports `unknown` while the app launches. */
function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const deviceLifecycle: Lifecycle = {
  getState: () => convertStatus(AppState.currentState),

  addStateListener(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },

  addMemoryWarningListener(listener) {
    const subscription = AppState.addEventListener('memoryWarning', listener);
    return () => subscription.remove();
  },
};
