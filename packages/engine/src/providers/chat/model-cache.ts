import type { LanguageModelV3 } from '@ai-sdk/provider';

import type { Fetch } from '../../net';
import type { Connection } from '../connection';
import type { Dialect } from '../dialects/dialect';

/**
 * The library's model objects for one provider. They are reused because some libraries compile
 * their schemas for each object. An object's fetch is fixed, so requests are routed by signal.
 */
export class ModelCache {
  private readonly models = new Map<string, LanguageModelV3>();
  private readonly fetchBySignal = new WeakMap<AbortSignal, Fetch>();

  getModel({ baseUrl, apiKey }: Connection, dialect: Dialect, modelId: string): LanguageModelV3 {
    const model =
      this.models.get(modelId) ??
      dialect.languageModel({ baseURL: baseUrl, apiKey, fetch: this.routeRequest }, modelId);
    this.models.set(modelId, model);
    return model;
  }

  /** `fetch` receives the requests of the model call whose `abortSignal` is `signal`. */
  registerFetch(signal: AbortSignal, fetch: Fetch): void {
    this.fetchBySignal.set(signal, fetch);
  }

  private readonly routeRequest: Fetch = (url, init) => {
    const fetch = init?.signal && this.fetchBySignal.get(init.signal);
    if (!fetch) throw new Error('No fetch is registered for init.signal.');
    return fetch(url, init);
  };
}
