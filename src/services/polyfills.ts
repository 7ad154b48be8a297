import { Buffer } from 'buffer';

function throwIfAborted(this: AbortSignal): void {
  if (this.aborted)
    throw this.reason ?? new DOMException('The operation was aborted.', 'AbortError');
}

/** Adds the globals that the provider, MCP and A2A libraries use and React Native lacks. */
export function installPolyfills(): void {
  if (!('Buffer' in globalThis)) Object.defineProperty(globalThis, 'Buffer', { get: () => Buffer });
  if (!('throwIfAborted' in AbortSignal.prototype))
    Object.assign(AbortSignal.prototype, { throwIfAborted });
}
