import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParticipantStatus, useGrants, type Participant, type ToolEntry } from '@/features/servers';
import { Cluster, Icon, space, SwitchRow, Tappable, Text, Tile } from '@/ui';

import { useChatSettings } from '../../model/chat-settings';
import type { ToolServer } from '../../model/participant-rows';
import {
  findSelection,
  getEnabledToolNames,
  setParticipantEnabled,
  setToolEnabled,
} from '../../model/participant-selection';

function ApprovalCaption({ targetId }: { targetId: string }) {
  const { t } = useTranslation('conversation');
  const isGranted = useGrants().has(targetId);
  return (
    <Text variant="caption" tone={isGranted ? 'warning' : 'subtle'}>
      {t(isGranted ? 'participants.runsUnasked' : 'participants.asksFirst')}
    </Text>
  );
}

export function ParticipantRow({
  chatId,
  participant,
}: {
  chatId: string;
  participant: Participant;
}) {
  const { t } = useTranslation('conversation');
  const selections = useChatSettings(chatId).participants;
  const isEnabled = !!findSelection(selections, participant);
  const isAgent = participant.kind === 'agent';

  function getDetail(): string {
    if (isAgent) return participant.description;
    const count = participant.tools.length;
    const enabledCount = getEnabledToolNames(selections, participant).length;
    return isEnabled && enabledCount < count
      ? t('participants.someTools', { enabledCount, total: count })
      : t('participants.toolCount', { count });
  }

  return (
    <SwitchRow
      leading={isAgent ? <Tile name={participant.name} /> : <Tile icon={Wrench} />}
      title={participant.name}
      detail={getDetail()}
      lines={2}
      checked={isEnabled}
      onChange={(checked) => setParticipantEnabled(chatId, participant, checked)}
    >
      <Cluster>
        <ParticipantStatus participant={participant} />
        {isAgent && participant.needsApproval && <ApprovalCaption targetId={participant.key} />}
      </Cluster>
      {!!participant.remoteHost && (
        <Text variant="caption" tone="subtle">
          {t('participants.remoteHost', { host: participant.remoteHost })}
        </Text>
      )}
    </SwitchRow>
  );
}

export function ToolRow({
  chatId,
  toolServer,
  tool,
}: {
  chatId: string;
  toolServer: ToolServer;
  tool: ToolEntry;
}) {
  const selections = useChatSettings(chatId).participants;
  return (
    <SwitchRow
      title={tool.name}
      detail={tool.description}
      lines={2}
      checked={getEnabledToolNames(selections, toolServer).includes(tool.name)}
      onChange={(checked) => setToolEnabled(chatId, toolServer, tool.name, checked)}
      style={styles.indented}
    >
      {tool.needsApproval && <ApprovalCaption targetId={tool.targetId} />}
    </SwitchRow>
  );
}

export function ToolsToggleRow({
  isExpanded,
  onPress,
}: {
  isExpanded: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('conversation');
  return (
    <Tappable
      aria-expanded={isExpanded}
      feedback="fill"
      onPress={onPress}
      style={[styles.indented, styles.toggle]}
    >
      <Text variant="label" tone="muted" strong>
        {t('participants.chooseTools')}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
    </Tappable>
  );
}

/** Aligns a tool with the name of its tool server, past the 40-point tile. */
const TOOL_INDENT = space.lg + 40 + space.md;

const styles = StyleSheet.create({
  indented: { paddingLeft: TOOL_INDENT, paddingVertical: space.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
});
