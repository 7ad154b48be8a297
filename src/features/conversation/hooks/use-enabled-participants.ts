import { useMemo } from 'react';

import { useParticipants, type Participant } from '@/features/servers';

import { useChatSettings } from '../model/chat-settings';
import { findSelection } from '../model/participant-selection';

/** The agents and tool servers that are switched on in the chat and still exist. */
export function useEnabledParticipants(chatId: string): Participant[] {
  const participants = useParticipants();
  const selections = useChatSettings(chatId).participants;
  return useMemo(
    () => participants.filter((participant) => findSelection(selections, participant)),
    [participants, selections],
  );
}
