import { Fault, faultRecordOf } from '@consort/engine/core';
import type { ModelInfo } from '@consort/engine/providers';
import { useQueries } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/ui';

import { addKeyHref } from '../model/hrefs';
import { useLostSecrets } from '../model/keys';
import { corrected, modelsQuery } from '../model/models';
import { useProviderKeys } from './use-keys';

/** What the model picker lists. */
export interface ModelSource {
  models: ModelInfo[];
  loading: boolean;
  failures: { source: string; fault: unknown; remedy: Action }[];
  /** What to do when there is no model. */
  whenEmpty: { hint: string; actions?: Action[] };
}

/** Lists the models of every provider whose key is on this device. */
export function useOwnModels(navigate: (href: Href) => void): ModelSource {
  const { t } = useTranslation(['providers', 'common']);
  const keys = useProviderKeys();
  const lostSecrets = useLostSecrets();
  const usableKeys = keys.filter(({ id }) => !lostSecrets[id]);
  const queries = useQueries({ queries: usableKeys.map(({ id }) => modelsQuery(id)) });

  const failures = keys.flatMap((key) => {
    const query = queries[usableKeys.indexOf(key)];
    const fault = query ? query.error : new Fault('key_missing');
    if (!fault) return [];
    const remedy = ['key_missing', 'key_rejected'].includes(faultRecordOf(fault).code)
      ? { label: t('key.enter'), onPress: () => navigate(addKeyHref({ provider: key.id })) }
      : { label: t('common:retry'), onPress: () => query?.refetch() };
    return { source: key.label, fault, remedy };
  });

  return {
    models: queries.flatMap(({ data = [] }) => data.map(corrected)),
    loading: queries.some(({ isPending }) => isPending),
    failures,
    whenEmpty: {
      hint: t(keys.length === 0 ? 'picker.noKeys' : 'picker.noneListed'),
      actions: [{ label: t('addKey'), onPress: () => navigate(addKeyHref()) }],
    },
  };
}
