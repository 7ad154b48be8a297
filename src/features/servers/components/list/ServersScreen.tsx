import { router, useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ServerIcon from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Page, Row, Screen, Tile, UnreadableRecords } from '@/ui';

import { useLiveParticipants, useServers } from '../../hooks/use-records';
import { serverHref } from '../../model/hrefs';
import { useUnreadableServerIds } from '../../model/records';
import { removeServer } from '../../model/server-changes';
import { StatusLabel } from '../ParticipantStatus';
import { ServerGuide } from './ServerGuide';

export function ServersScreen() {
  const { t } = useTranslation(['servers', 'common']);
  const servers = useServers();
  const unreadableIds = useUnreadableServerIds();
  useLiveParticipants(useIsFocused());
  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => router.navigate('/settings/servers/new'),
  };

  return (
    <Screen title={t('title')}>
      <Page>
        <UnreadableRecords
          ids={unreadableIds}
          getTitle={() => t('common:unreadable.server')}
          hint={t('common:unreadable.serverHint')}
          onDelete={removeServer}
        />
        {servers.length === 0 ? (
          <>
            <EmptyState
              icon={ServerIcon}
              title={t('empty.title')}
              hint={t('empty.hint')}
              actions={[addAction]}
            />
            <ServerGuide />
          </>
        ) : (
          <>
            <Card>
              {servers.map(({ id, name, baseUrl, status }) => (
                <Row
                  key={id}
                  leading={<Tile icon={ServerIcon} />}
                  title={name}
                  detail={baseUrl}
                  lines={1}
                  chevron
                  onPress={() => router.navigate(serverHref(id))}
                >
                  <StatusLabel status={status} />
                </Row>
              ))}
            </Card>
            <Button {...addAction} />
          </>
        )}
      </Page>
    </Screen>
  );
}
