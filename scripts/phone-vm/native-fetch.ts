import { NativeEmitter } from './native-emitter';

/** The constructors of the VM context. Values made with Node's own would fail its `instanceof`. */
export type Realm = Pick<typeof globalThis, 'Error' | 'Object' | 'Uint8Array'>;

/** The native half of `expo/fetch`, on Node's fetch. The bundle brings the JavaScript half. */
export function createNativeFetchModule(realm: Realm) {
  class NativeResponse extends NativeEmitter {
    nodeResponse = new Response();

    get _rawHeaders() {
      return [...this.nodeResponse.headers];
    }

    get status() {
      return this.nodeResponse.status;
    }

    get statusText() {
      return this.nodeResponse.statusText;
    }

    get url() {
      return this.nodeResponse.url;
    }

    text() {
      return this.nodeResponse.text();
    }

    startStreaming() {
      void this.emitBody();
      return Promise.resolve(null);
    }

    /** As on Android, this stops the events and leaves the connection open. */
    cancelStreaming() {
      this.removeAllListeners('didReceiveResponseData');
    }

    async emitBody() {
      try {
        for await (const chunk of this.nodeResponse.body ?? [])
          this.emit('didReceiveResponseData', new realm.Uint8Array(chunk));
        this.emit('didComplete');
      } catch (error) {
        this.emit('didFailWithError', String(error));
      }
      this.emit('readyForJSFinalization');
    }
  }

  class NativeRequest {
    readonly controller = new AbortController();

    constructor(readonly response: NativeResponse) {}

    async start(url: string, init: RequestInit, body: Uint8Array | null) {
      try {
        this.response.nodeResponse = await fetch(url, {
          ...init,
          body: body && new Uint8Array(body),
          signal: this.controller.signal,
        });
      } catch (error) {
        // The native module reports an abort and a network failure as the same plain Error.
        throw new realm.Error(String(error));
      }
    }

    cancel() {
      this.controller.abort();
    }
  }

  return { NativeRequest, NativeResponse };
}
