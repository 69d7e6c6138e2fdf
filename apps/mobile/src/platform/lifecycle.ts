export type LifecycleState = 'active' | 'inactive' | 'background';

/** Each `add…Listener` method returns the function that removes the listener. */
export interface Lifecycle {
  getState(): LifecycleState;
  addStateListener(listener: (state: LifecycleState) => void): () => void;
  addMemoryWarningListener(listener: () => void): () => void;
}
