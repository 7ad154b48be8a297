import type { Schedule } from '@consort/protocol';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n';
import { askToConfirm, Button, CardSlice, EmptyState, List, Row, Text } from '@/ui';

import { useServerList } from '../../hooks/use-server-list';
import { removeSchedule } from '../../model/administration';
import type { Server } from '../../model/records';
import { ListFooter } from './ListFooter';
import { ListPlaceholder } from './ListPlaceholder';

export function SchedulesTab({ server }: { server: Server }) {
  const { t } = useTranslation('servers');
  const query = useServerList(server, 'schedules', (client, signal) => client.schedules(signal));
  const schedules = query.data ?? [];
  return (
    <List
      onRefresh={() => query.refetch()}
      data={schedules}
      keyExtractor={({ jobId }) => jobId}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === schedules.length - 1}>
          <ScheduleRow serverId={server.id} {...item} />
        </CardSlice>
      )}
      ListFooterComponent={schedules.length > 0 ? <ListFooter hint={t('schedules.hint')} /> : null}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon={CalendarClock}
            title={t('schedules.empty')}
            hint={t('schedules.emptyHint')}
          />
        ) : (
          <ListPlaceholder server={server} query={query} />
        )
      }
    />
  );
}

function ScheduleRow({
  serverId,
  jobId,
  name,
  nextRunAt,
  lastRunAt,
}: Schedule & { serverId: string }) {
  const { t } = useTranslation(['servers', 'common']);
  const handleDelete = async () => {
    const question = {
      title: t('schedules.deleteTitle', { name }),
      message: t('schedules.deleteMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    };
    if (await askToConfirm(question)) await removeSchedule(serverId, jobId);
  };
  return (
    <Row
      title={name}
      detail={
        nextRunAt
          ? t('schedules.next', { time: formatDate(nextRunAt, 'dateTime') })
          : t('schedules.noNext')
      }
      lines={2}
      actions={
        <Button
          compact
          variant="danger"
          label={t('common:delete')}
          aria-label={t('schedules.deleteNamed', { name })}
          onPress={handleDelete}
        />
      }
    >
      <Text variant="caption" tone="subtle">
        {lastRunAt
          ? t('schedules.last', { time: formatDate(lastRunAt, 'dateTime') })
          : t('schedules.noLast')}
      </Text>
    </Row>
  );
}
