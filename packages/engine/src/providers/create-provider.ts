import { ModelCache } from './chat/model-cache';
import { streamChat, type Refusals } from './chat/stream-chat';
import { listModels } from './models/list-models';
import type { Provider, ProviderAccess } from './provider';

/** Cheap to call: a provider's library is loaded by its first chat. */
export function createProvider(access: ProviderAccess): Provider {
  const refusals: Refusals = new Map();
  const models = new ModelCache();
  return {
    listModels: (signal) => listModels(access, signal),
    streamChat: (messages, tools, signal, options) =>
      streamChat(access, { ...options, messages, tools }, signal, refusals, models),
  };
}
