import { useEffect, useState } from 'react';

const PROGRESS_DELAY_MS = 300;

/** Returns true from 300 ms after mounting, so that a short operation shows no indicator. */
export function useProgressDelay(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasElapsed;
}
