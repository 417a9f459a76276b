import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in epoch milliseconds, updated every intervalMs and when the app resumes. */
export function useNow(intervalMs = 10_000): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
