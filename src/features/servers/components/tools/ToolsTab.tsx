import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Button, CardSlice, EmptyState, List } from '@/ui';

import { checkServer } from '../../model/checks';
import { serverPageHref } from '../../model/hrefs';
import { onServer, toolServers, type Server } from '../../model/records';
import { ListFooter } from '../server/ListFooter';
import { ToolServerRow } from './ToolServerRow';

export function ToolsTab({ server }: { server: Server }) {
  const { t } = useTranslation('servers');
  const serverToolServers = onServer(toolServers.useAll(), server.id);
  const addAction = {
    label: t('tools.add'),
    icon: Plus,
    onPress: () => router.navigate(serverPageHref(server.id, 'new-tool-server')),
  };
  return (
    <List
      onRefresh={() => checkServer(server.id)}
      data={serverToolServers}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === serverToolServers.length - 1}>
          <ToolServerRow
            toolServer={item}
            lines={2}
            chevron
            onPress={() =>
              router.navigate(serverPageHref(server.id, 'tool-server', item.idOnServer))
            }
          />
        </CardSlice>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Wrench}
          title={t('tools.empty')}
          hint={t('tools.emptyHint')}
          actions={[addAction]}
        />
      }
      ListFooterComponent={
        serverToolServers.length > 0 ? (
          <ListFooter>
            <Button {...addAction} />
          </ListFooter>
        ) : null
      }
    />
  );
}
