import { useRef, useState } from 'react';

/** Wraps an action so that it cannot start again while its promise is pending. */
export function usePending(
  action: () => unknown,
  onError: (error: unknown) => void,
): [run: () => void, pending: boolean] {
  const running = useRef(false);
  const [pending, setPending] = useState(false);
  const run = () => {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setPending(true);
    void result.catch(onError).finally(() => {
      running.current = false;
      setPending(false);
    });
  };
  return [run, pending];
}
