import { faultRecordOf } from '@consort/engine/core';
import type { ModelInfo } from '@consort/engine/providers';
import { useQueries } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/ui';

import { addKeyHref } from '../model/hrefs';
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

/** The models of every provider that has a key on this phone. */
export function useOwnModels(open: (href: Href) => void): ModelSource {
  const { t } = useTranslation(['providers', 'common']);
  const keys = useProviderKeys();
  const lists = useQueries({ queries: keys.map(({ id }) => modelsQuery(id)) });

  const failures = keys.flatMap(({ id, label }, index) => {
    const list = lists[index];
    if (!list?.error) return [];
    const remedy = ['key_missing', 'key_rejected'].includes(faultRecordOf(list.error).code)
      ? { label: t('key.enter'), onPress: () => open(addKeyHref({ provider: id })) }
      : { label: t('common:retry'), onPress: () => list.refetch() };
    return { source: label, fault: list.error, remedy };
  });

  return {
    models: lists.flatMap(({ data = [] }) => data.map(corrected)),
    loading: lists.some(({ isPending }) => isPending),
    failures,
    whenEmpty: {
      hint: t(keys.length === 0 ? 'picker.noKeys' : 'picker.noneListed'),
      actions: [{ label: t('addKey'), onPress: () => open(addKeyHref()) }],
    },
  };
}
