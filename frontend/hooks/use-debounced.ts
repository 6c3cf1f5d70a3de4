import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The value once it has stopped changing, for a search that asks the server. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settled;
}
