type Listener = (payload?: unknown) => void;

/** The event interface that Expo's native modules and shared objects have. */
export class NativeEmitter {
  readonly #listeners = new Map<string, Set<Listener>>();

  addListener(eventName: string, listener: Listener) {
    this.#listeners.set(eventName, (this.#listeners.get(eventName) ?? new Set()).add(listener));
    return { remove: () => this.removeListener(eventName, listener) };
  }

  removeListener(eventName: string, listener: Listener) {
    this.#listeners.get(eventName)?.delete(listener);
  }

  removeAllListeners(eventName: string) {
    this.#listeners.delete(eventName);
  }

  emit(eventName: string, payload?: unknown) {
    for (const listener of this.#listeners.get(eventName) ?? []) listener(payload);
  }
}
