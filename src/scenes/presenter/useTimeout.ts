import {useEffect, useEffectEvent} from 'react';

/** Calls `onTimeout` after `delayMs`. A change of `delayMs` restarts the timeout, and null cancels it. */
export function useTimeout(
  onTimeout: () => void,
  delayMs: number | null,
): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
}
