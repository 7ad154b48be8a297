import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ModelSource } from '@/features/providers';

import { callServer } from '../model/call-server';
import { serverKey } from '../model/ids';
import { useServer } from '../model/records';
import { askForToken } from '../model/token-dialog';

const FRESH_MS = 60_000;

/** The models that a server can run on its own keys, for the model picker. */
export function useServerModels(serverId: string | null | undefined): ModelSource {
  const { t } = useTranslation(['servers', 'common']);
  const server = useServer(serverId ?? undefined);
  const {
    data = [],
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: serverKey(serverId ?? '', 'models'),
    queryFn: server
      ? ({ signal }) => callServer(server.id, (client) => client.models(signal))
      : skipToken,
    staleTime: FRESH_MS,
  });
  const remedy =
    server?.status === 'unauthorized'
      ? { label: t('token.enter'), onPress: () => askForToken(server.id) }
      : { label: t('common:retry'), onPress: () => refetch() };
  return {
    models: data,
    loading: isLoading,
    failures: server && error ? [{ source: server.name, fault: error, remedy }] : [],
    whenEmpty: { hint: t('noModels') },
  };
}
