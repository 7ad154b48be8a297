import type { ModelInfo } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { corrections, modelKeyOf } from '../model/corrections';
import { describeModel, findModel, modelsQuery } from '../model/models';

/** What the cached list and the user say of a model. It asks the provider nothing. */
export function useModelInfo(model: ModelRef | null | undefined): ModelInfo | undefined {
  const { data } = useQuery({ ...modelsQuery(model?.provider ?? ''), enabled: false });
  const correction = corrections.useOne(model ? modelKeyOf(model) : undefined);
  return useMemo(
    () => (model ? describeModel(model, findModel(data, model), correction) : undefined),
    [model, data, correction],
  );
}
