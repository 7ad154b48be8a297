import type { UseQueryResult } from '@tanstack/react-query';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/i18n';
import { EmptyState, Loading } from '@/ui';

import type { Server } from '../../model/records';

/** The unreachable, loading or error state of a list whose `query` has no data. */
export function ListPlaceholder({ server, query }: { server: Server; query: UseQueryResult }) {
  const { t } = useTranslation(['servers', 'common']);
  if (server.status !== 'reachable')
    return <EmptyState icon={ServerOff} title={t('waiting')} hint={t('waitingHint')} />;
  if (!query.error) return <Loading />;
  const { title, detail } = describeFault(query.error);
  return (
    <EmptyState
      icon={ServerOff}
      title={title}
      hint={detail}
      actions={[{ label: t('common:retry'), onPress: () => query.refetch() }]}
    />
  );
}
