import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Globe from 'lucide-react-native/icons/globe';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, CardSlice, EmptyState, IconButton, List, Row, Section, space } from '@/ui';

import { canUpdate, updateAgent } from '../../model/administration';
import { checkServer } from '../../model/checks';
import { serverPageHref } from '../../model/hrefs';
import { agents, onServer, type Server } from '../../model/records';
import { askToUninstall } from '../../model/removals';
import { ListFooter } from '../server/ListFooter';
import { AgentRow } from './AgentRow';

export function InstalledTab({ server, onBrowse }: { server: Server; onBrowse: () => void }) {
  const { t } = useTranslation('servers');
  const installed = onServer(agents.useAll(), server.id);
  const outdated = installed.filter(canUpdate);

  return (
    <List
      onRefresh={() => checkServer(server.id)}
      data={installed}
      renderItem={({ item: agent, index }) => (
        <CardSlice first={index === 0} last={index === installed.length - 1}>
          <AgentRow
            agent={agent}
            lines={2}
            onPress={() => router.navigate(serverPageHref(server.id, 'agent', agent.idOnServer))}
            actions={
              <IconButton
                icon={Trash}
                size={18}
                label={t('agent.uninstallNamed', { name: agent.name })}
                onPress={() => askToUninstall(agent)}
              />
            }
          />
        </CardSlice>
      )}
      ListHeaderComponent={
        outdated.length > 0 ? (
          <Card style={styles.updates}>
            <Row
              title={t('installed.updates', { count: outdated.length })}
              actions={
                <Button
                  compact
                  variant="primary"
                  label={t('installed.updateAll')}
                  onPress={() => Promise.all(outdated.map(updateAgent))}
                />
              }
            />
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={Bot}
          title={t('installed.empty')}
          hint={t('installed.emptyHint')}
          actions={[{ label: t('installed.browse'), onPress: onBrowse }]}
        />
      }
      ListFooterComponent={
        <ListFooter>
          <Section title={t('installed.addOwn')}>
            <Row
              icon={PenLine}
              title={t('custom.new')}
              detail={t('custom.hint')}
              chevron
              onPress={() => router.navigate(serverPageHref(server.id, 'custom-agent'))}
            />
            <Row
              icon={Globe}
              title={t('remote.new')}
              detail={t('remote.hint')}
              chevron
              onPress={() => router.navigate(serverPageHref(server.id, 'new-a2a-agent'))}
            />
          </Section>
        </ListFooter>
      }
    />
  );
}

const styles = StyleSheet.create({ updates: { marginBottom: space.lg } });
