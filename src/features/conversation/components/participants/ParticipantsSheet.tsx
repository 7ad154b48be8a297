import { router } from 'expo-router';
import Blocks from 'lucide-react-native/icons/blocks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  revokeGrant,
  useGrants,
  useLiveParticipants,
  useParticipants,
  useServers,
} from '@/features/servers';
import { Button, EmptyState, Row, SectionTitle, Sheet, SheetList, space, Tile } from '@/ui';

import { useChatSettings } from '../../model/chat-settings';
import { getParticipantRows, type ParticipantListRow } from '../../model/participant-rows';
import { findSelection } from '../../model/participant-selection';
import { ParticipantRow, ToolRow, ToolsToggleRow } from './ParticipantRows';

interface Props {
  chatId: string;
  open: boolean;
  onClose: () => void;
}

export function ParticipantsSheet({ chatId, open, onClose }: Props) {
  const { t } = useTranslation('conversation');
  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={t('participants.title')}
      subtitle={t('participants.hint')}
    >
      <ParticipantList chatId={chatId} onClose={onClose} />
    </Sheet>
  );
}

function NoParticipants({ onClose }: Pick<Props, 'onClose'>) {
  const { t } = useTranslation('conversation');
  const hasServers = useServers().length > 0;
  const state = hasServers ? 'empty' : 'noServer';
  function handlePress() {
    onClose();
    router.navigate(hasServers ? '/settings/servers' : '/settings/servers/new');
  }
  return (
    <EmptyState
      icon={Blocks}
      title={t('participants.none')}
      hint={t(`participants.${state}.hint`)}
      actions={[{ label: t(`participants.${state}.action`), onPress: handlePress }]}
    />
  );
}

function ParticipantList({ chatId, onClose }: Omit<Props, 'open'>) {
  const { t } = useTranslation('conversation');
  const selections = useChatSettings(chatId).participants;
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = getParticipantRows(useParticipants(), {
    isEnabled: (participant) => !!findSelection(selections, participant),
    expandedKeys,
    grantedTargetIds: useGrants(),
  });
  useLiveParticipants();

  function toggleExpanded(key: string) {
    setExpandedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  function renderRow({ item: row }: { item: ParticipantListRow }) {
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionTitle>{row.title}</SectionTitle>
          </View>
        );
      case 'participant':
        return <ParticipantRow chatId={chatId} participant={row.participant} />;
      case 'toolsToggle':
        return (
          <ToolsToggleRow
            isExpanded={row.isExpanded}
            onPress={() => toggleExpanded(row.toolServer.key)}
          />
        );
      case 'tool':
        return <ToolRow chatId={chatId} toolServer={row.toolServer} tool={row.tool} />;
      case 'grant':
        return (
          <Row
            leading={<Tile icon={ShieldCheck} />}
            title={row.name}
            detail={row.source}
            lines={2}
            actions={
              <Button
                compact
                label={t('participants.revoke')}
                aria-label={t('participants.revokeNamed', { name: row.name })}
                onPress={() => revokeGrant(row.targetId)}
                style={styles.revoke}
              />
            }
          />
        );
    }
  }

  return (
    <SheetList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      ListEmptyComponent={<NoParticipants onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.md },
  revoke: { marginRight: space.sm },
});
