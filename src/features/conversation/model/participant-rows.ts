import type { Participant, ToolEntry } from '@/features/servers';
import { i18n } from '@/i18n';

export type ToolServer = Extract<Participant, { kind: 'toolServer' }>;

export type ParticipantListRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'participant'; participant: Participant }
  | { type: 'toolsToggle'; toolServer: ToolServer; isExpanded: boolean }
  | { type: 'tool'; toolServer: ToolServer; tool: ToolEntry }
  | { type: 'grant'; targetId: string; name: string; source: string }
);

/** A tool server with more tools than this lists them only on request. */
const MAX_TOOLS_WITHOUT_TOGGLE = 4;

interface ListState {
  isEnabled: (participant: Participant) => boolean;
  expandedKeys: string[];
  grantedTargetIds: ReadonlySet<string>;
}

const t = i18n.getFixedT(null, 'conversation', 'participants');

function getToolRows(toolServer: ToolServer, expandedKeys: string[]): ParticipantListRow[] {
  const rows = toolServer.tools.map((tool): ParticipantListRow => ({
    type: 'tool',
    key: tool.targetId,
    toolServer,
    tool,
  }));
  if (rows.length <= MAX_TOOLS_WITHOUT_TOGGLE) return rows;
  const isExpanded = expandedKeys.includes(toolServer.key);
  const key = `toggle/${toolServer.key}`;
  return [{ type: 'toolsToggle', key, toolServer, isExpanded }, ...(isExpanded ? rows : [])];
}

function getGrantRows(participant: Participant, state: ListState): ParticipantListRow[] {
  const targets =
    participant.kind === 'agent'
      ? [{ targetId: participant.key, name: participant.name, source: participant.serverName }]
      : participant.tools.map(({ targetId, name }) => ({
          targetId,
          name,
          source: participant.name,
        }));
  return targets
    .filter(({ targetId }) => state.grantedTargetIds.has(targetId))
    .map((target) => ({ type: 'grant', key: `grant/${target.targetId}`, ...target }));
}

/** `participants` must be sorted by server and then by kind. Each such group gets a heading. */
export function getParticipantRows(participants: Participant[], state: ListState) {
  const rows: ParticipantListRow[] = [];
  let previousHeadingKey = '';
  for (const participant of participants) {
    const { key, kind, serverId, serverName } = participant;
    const headingKey = `heading/${serverId}/${kind}`;
    if (headingKey !== previousHeadingKey) {
      rows.push({ type: 'heading', key: headingKey, title: t(`heading.${kind}`, { serverName }) });
    }
    previousHeadingKey = headingKey;
    rows.push({ type: 'participant', key, participant });
    if (kind === 'toolServer' && state.isEnabled(participant)) {
      rows.push(...getToolRows(participant, state.expandedKeys));
    }
  }

  const grantRows = participants.flatMap((participant) => getGrantRows(participant, state));
  if (grantRows.length > 0) {
    rows.push({ type: 'heading', key: 'heading/grants', title: t('heading.grants') }, ...grantRows);
  }
  return rows;
}
