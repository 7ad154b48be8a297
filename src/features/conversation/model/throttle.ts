/** Runs `callback` on the first `request`, then at most once per `intervalMs`. */
export function createThrottle(callback: () => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPending = false;

  function request(): void {
    isPending = timer !== undefined;
    if (isPending) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (isPending) request();
    }, intervalMs);
    callback();
  }

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
    isPending = false;
  }

  return { request, cancel };
}
