import type { ModelInfo } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';

import { createMatcher } from '@/services/text-search';

import { modelKeyOf } from './corrections';
import { providerNameOf } from './keys';

export type PickerRow =
  { key: string; heading: string } | { key: string; model: ModelInfo; chosen: boolean };

/** The matching models under their providers' names. The chosen one leads, so that it is in view. */
export function pickerRows(
  models: ModelInfo[],
  query: string,
  chosen: ModelRef | null,
): PickerRow[] {
  const matcher = createMatcher(query);
  const chosenKey = chosen && modelKeyOf(chosen);
  const rows = models
    .filter(
      ({ displayName, modelId, provider }) =>
        matcher?.test(`${displayName} ${modelId} ${providerNameOf(provider)}`) ?? true,
    )
    .map((model) => ({ key: modelKeyOf(model), model, chosen: modelKeyOf(model) === chosenKey }))
    .sort((a, b) => Number(b.chosen) - Number(a.chosen));
  const providers = new Set(rows.map(({ model }) => model.provider));
  return [...providers].flatMap((provider) => [
    { key: provider, heading: providerNameOf(provider) },
    ...rows.filter(({ model }) => model.provider === provider),
  ]);
}
