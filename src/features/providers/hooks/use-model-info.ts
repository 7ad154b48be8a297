import type { ModelInfo } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { corrections, modelKeyOf } from '../model/corrections';
import { cachedModels, describeModel, findModel, modelsQuery } from '../model/models';

/** What the cached list and the user say of a model. It asks the provider nothing. */
export function useModelInfo(model: ModelRef | null | undefined): ModelInfo | undefined {
  const { data } = useQuery({ ...modelsQuery(model?.provider ?? ''), enabled: false });
  const correction = corrections.useOne(model ? modelKeyOf(model) : undefined);
  return useMemo(
    () => (model ? describeModel(model, findModel(data, model), correction) : undefined),
    [model, data, correction],
  );
}

/** Like `modelInfoOf`, but the function's identity changes when the user corrects any model. */
export function useModelLookup(): (model: ModelRef) => ModelInfo {
  const allCorrections = corrections.useAll();
  return useCallback(
    (model) => {
      const correction = allCorrections.find(({ id }) => id === modelKeyOf(model));
      return describeModel(model, findModel(cachedModels(model.provider), model), correction);
    },
    [allCorrections],
  );
}
