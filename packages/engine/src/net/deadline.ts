export interface Deadline {
  /** Aborts when the time is up or the outer signal aborts. */
  readonly signal: AbortSignal;
  /** Phones drop an abort's reason, so this is how a timeout is told from Stop. */
  readonly expired: boolean;
  /** Starts the time again, for limits on silence. */
  restart(): void;
  /** Must be called when the work ends. */
  clear(): void;
}

export function startDeadline(ms: number, outer?: AbortSignal | null): Deadline {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = {
    signal: controller.signal,
    expired: false,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        deadline.expired = !controller.signal.aborted;
        abort();
      }, ms);
    },
    clear() {
      clearTimeout(timer);
      outer?.removeEventListener('abort', abort);
    },
  };
  if (outer?.aborted) abort();
  outer?.addEventListener('abort', abort);
  deadline.restart();
  return deadline;
}
