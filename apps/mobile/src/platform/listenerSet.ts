interface ListenerSet<Value> {
  /** Returns the function that removes `listener`, as `useSyncExternalStore` expects. */
  addListener: (listener: (value: Value) => void) => () => void;
  notifyListeners: (value: Value) => void;
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
  };
}
