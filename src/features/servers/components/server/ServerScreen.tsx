import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, Segmented, space, Text } from '@/ui';

import { SERVER_TABS } from '../../model/hrefs';
import { InstalledTab } from '../agents/InstalledTab';
import { CatalogTab } from '../catalog/CatalogTab';
import { StatusLabel } from '../ParticipantStatus';
import { ServerRoute, type ServerRouteProps } from '../ServerRoute';
import { ToolsTab } from '../tools/ToolsTab';
import { SchedulesTab } from './SchedulesTab';
import { ServerActions } from './ServerActions';
import { ServerStatusBanner } from './ServerStatusBanner';

export const ServerScreen = () => <ServerRoute screen={ServerTabs} />;

function ServerTabs({ server }: ServerRouteProps) {
  const { t } = useTranslation('servers');
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(SERVER_TABS.find((name) => name === params.tab) ?? 'catalog');

  return (
    <Screen
      title={
        <View style={styles.title}>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={1}>
            {server.name}
          </Text>
          <StatusLabel status={server.status} />
        </View>
      }
      actions={<ServerActions server={server} />}
      pinned={
        <>
          <Segmented
            label={t('tabs.label')}
            options={SERVER_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <ServerStatusBanner server={server} />
        </>
      }
    >
      {tab === 'catalog' && <CatalogTab server={server} />}
      {tab === 'installed' && <InstalledTab server={server} onBrowse={() => setTab('catalog')} />}
      {tab === 'tools' && <ToolsTab server={server} />}
      {tab === 'schedules' && <SchedulesTab server={server} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingVertical: space.md } });
