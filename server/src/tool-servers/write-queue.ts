import { untilAborted } from '@consort/engine/net';
import type { Tool } from '@modelcontextprotocol/client';

/** True if the tool declares that it modifies state on its own machine. */
export function isLocalWrite(tool: Tool | undefined): boolean {
  return tool?.annotations?.readOnlyHint === false && tool.annotations.openWorldHint === false;
}

/**
 * Runs calls one at a time, in arrival order. The reference memory and filesystem servers rewrite
 * a file with no lock, so concurrent writes to them lose data.
 */
export class WriteQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** A call whose `signal` aborts while it is queued is never sent. */
  enqueueCall<Result>(sendCall: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
    const result = untilAborted(this.tail, signal).then(sendCall);
    this.tail = Promise.allSettled([this.tail, result]).then(() => undefined);
    return result;
  }
}
