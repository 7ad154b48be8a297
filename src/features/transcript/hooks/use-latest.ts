import { useCallback, useEffect, useRef } from 'react';

/** One function that always gives the newest value, so that what holds it need not be redrawn. */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);
  return useCallback(() => latest.current, []);
}
