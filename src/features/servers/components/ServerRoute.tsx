import { useLocalSearchParams } from 'expo-router';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { EmptyState, Screen } from '@/ui';

import { useServer, type Server } from '../model/records';

export interface ServerRouteProps {
  server: Server;
  /** An agent's or a tool server's id on the server. */
  item: string;
}

/** Renders `screen` for the server in the route's `id` parameter, or a not-found screen. */
export function ServerRoute({ screen: ServerScreen }: { screen: ComponentType<ServerRouteProps> }) {
  const { id, item = '' } = useLocalSearchParams<{ id: string; item?: string }>();
  const server = useServer(id);
  return server ? <ServerScreen server={server} item={item} /> : <MissingItemScreen />;
}

export function MissingItemScreen() {
  const { t } = useTranslation(['servers', 'common']);
  const goBack = useGoBack();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={ServerOff}
        title={t('gone')}
        hint={t('goneHint')}
        actions={[{ label: t('common:close'), onPress: goBack }]}
      />
    </Screen>
  );
}
