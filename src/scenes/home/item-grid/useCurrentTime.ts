import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns a timestamp that updates once a minute, so that memoised relative times advance. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(
      () => setNow(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
