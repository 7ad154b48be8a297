import type { Participant as Selection } from '@/features/chats';
import type { Participant } from '@/features/servers';

import { getChatSettings, updateChatSettings } from './chat-settings';

/** The chat's entry for `participant`, which exists while it is switched on. */
export function findSelection(selections: Selection[], participant: Participant) {
  return selections.find(
    ({ kind, serverId, id }) =>
      kind === participant.kind && serverId === participant.serverId && id === participant.id,
  );
}

export function setParticipantEnabled(
  chatId: string,
  participant: Participant,
  isEnabled: boolean,
): void {
  const { kind, serverId, id } = participant;
  const selections = getChatSettings(chatId).participants;
  const selection = findSelection(selections, participant) ?? { kind, serverId, id };
  const otherSelections = selections.filter((other) => other !== selection);
  updateChatSettings(chatId, {
    participants: isEnabled ? [...otherSelections, selection] : otherSelections,
  });
}

export function getEnabledToolNames(selections: Selection[], participant: Participant): string[] {
  const selection = findSelection(selections, participant);
  if (!selection || participant.kind !== 'toolServer') return [];
  return participant.tools
    .map(({ name }) => name)
    .filter((name) => !selection.disabledTools?.includes(name));
}

/** A tool server is switched on with its first enabled tool, and off with its last. */
export function setToolEnabled(
  chatId: string,
  toolServer: Extract<Participant, { kind: 'toolServer' }>,
  toolName: string,
  isEnabled: boolean,
): void {
  const { kind, serverId, id, tools } = toolServer;
  const selections = getChatSettings(chatId).participants;
  const enabledNames = new Set(getEnabledToolNames(selections, toolServer));
  if (isEnabled) enabledNames.add(toolName);
  else enabledNames.delete(toolName);

  const previousSelection = findSelection(selections, toolServer);
  const participants = selections.filter((selection) => selection !== previousSelection);
  const disabledTools = tools.map(({ name }) => name).filter((name) => !enabledNames.has(name));
  if (enabledNames.size > 0) participants.push({ kind, serverId, id, disabledTools });
  updateChatSettings(chatId, { participants });
}
