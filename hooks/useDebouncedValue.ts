import { useEffect, useState } from 'react';

/** Follows `value` once it has kept its identity for `delayMs`. The function skips the delay. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): [Value, () => void] {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return [debouncedValue, () => setDebouncedValue(value)];
}
