import { useCallback, useEffect, useState } from 'react';

/** Returns a function, with a stable identity, that resolves once `condition` is true. */
export function useWaitUntil(condition: boolean): () => Promise<void> {
  const [resolvers, setResolvers] = useState<(() => void)[]>([]);

  useEffect(() => {
    if (!condition || resolvers.length === 0) return;
    // The timer skips a render between two steps of a promise chain.
    const timer = setTimeout(() => {
      setResolvers((current) => current.filter((resolve) => !resolvers.includes(resolve)));
      resolvers.forEach((resolve) => resolve());
    });
    return () => clearTimeout(timer);
  }, [condition, resolvers]);

  return useCallback(
    () => new Promise((resolve) => setResolvers((current) => [...current, resolve])),
    [],
  );
}
