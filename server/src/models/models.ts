import { Fault } from '@consort/engine/core';
import {
  createProvider,
  pickDefaultModel,
  type ChatOptions,
  type ModelInfo,
  type Provider,
} from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';

import type { ModelWish } from '../agents';
import type { Logger } from '../log';
import type { Settings } from '../settings';
import { howToEnable, readAccess, readAgentModel } from './access';
import { hintedModel } from './hints';
import { createUnattendedProvider } from './unattended';

const NO_PROVIDER =
  'The server has no model key. Set one, such as ANTHROPIC_API_KEY, and CONSORT_AGENT_MODEL.';
const NO_DEFAULT = "None of the server's providers listed a model. Set CONSORT_AGENT_MODEL.";

/** A run that is taken up by a replica without its key fails as it would on any other refusal. */
function withoutKey(provider: string): Provider {
  const refusal = new Fault('key_missing', howToEnable(provider));
  return {
    listModels: () => Promise.reject(refusal),
    streamChat() {
      throw refusal;
    },
  };
}

/** The models that the server can run on its own keys. */
export function openModels({ env }: Settings, log: Logger) {
  const agentModel = readAgentModel(env);
  const byId = new Map(
    readAccess(env).map((access) => [
      access.provider,
      createUnattendedProvider(createProvider(access), (err) =>
        log.warn({ err, provider: access.provider }, 'A provider did not list its models'),
      ),
    ]),
  );
  const providers = [...byId.keys()];

  const provider = (id: string): Provider => byId.get(id) ?? withoutKey(id);

  /** One provider that is down hides no other's models. */
  async function list(ids = providers): Promise<ModelInfo[]> {
    const lists = ids.map((id) =>
      provider(id)
        .listModels()
        .catch(() => []),
    );
    return (await Promise.all(lists)).flat();
  }

  /** With all that its provider's list says of it. */
  async function describe({ provider, modelId }: ModelRef): Promise<ChatOptions['model']> {
    const listed = (await list([provider])).find((model) => model.modelId === modelId);
    return listed ?? { provider, modelId };
  }

  /** Why an agent with this wish cannot run, as far as the settings tell. */
  function problemWith({ exact }: ModelWish): string | null {
    if (exact && byId.has(exact.provider)) return null;
    const named = agentModel ?? exact;
    if (named) return byId.has(named.provider) ? null : howToEnable(named.provider);
    return providers.length > 0 ? null : NO_PROVIDER;
  }

  async function choose(wish: ModelWish): Promise<ChatOptions['model']> {
    const problem = problemWith(wish);
    if (problem) throw new Fault('key_missing', problem);
    if (wish.exact && byId.has(wish.exact.provider)) return describe(wish.exact);
    const hinted = wish.hints.length > 0 ? hintedModel(wish.hints, await list()) : undefined;
    const chosen = hinted ?? agentModel ?? pickDefaultModel(await list());
    if (!chosen) throw new Fault('provider_error', NO_DEFAULT);
    return describe(chosen);
  }

  return { providers, provider, list, describe, problemWith, choose };
}

export type Models = ReturnType<typeof openModels>;
