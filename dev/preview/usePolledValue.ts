import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** `readValue` must keep its identity between renders. */
export function usePolledValue<Value>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}
