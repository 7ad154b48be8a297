import { useMemo } from 'react';

import { getNotesLimitError, getNoteTitle, notes } from '@/features/notes';
import { useParticipants } from '@/features/servers';

import { getDraft, updateDraftContent } from '../model/draft-store';
import { getDraftNotes } from '../model/draft-validation';
import { setParticipantEnabled } from '../model/participant-selection';

export interface MentionCandidate {
  key: string;
  kind: 'agent' | 'toolServer' | 'note';
  name: string;
  serverName?: string;
  /** Enables the participant or attaches the note. Returns an error message if it cannot. */
  addToChat: () => string | void;
}

function attachNote(chatId: string, noteId: string): string | undefined {
  const { content } = getDraft(chatId);
  const noteIds = [...new Set([...content.noteIds, noteId])];
  const error = getNotesLimitError(getDraftNotes({ ...content, noteIds }));
  if (!error) updateDraftContent(chatId, { noteIds });
  return error;
}

/** Participants first, then notes from the newest to the oldest. */
export function useMentionCandidates(chatId: string): MentionCandidate[] {
  const participants = useParticipants();
  const allNotes = notes.useAll();
  return useMemo(() => {
    const participantCandidates = participants.map((participant): MentionCandidate => ({
      ...participant,
      addToChat: () => setParticipantEnabled(chatId, participant, true),
    }));
    const noteCandidates = allNotes
      .filter((note) => !notes.isUnreadable(note))
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .map((note): MentionCandidate => ({
        key: note.id,
        kind: 'note',
        name: getNoteTitle(note),
        addToChat: () => attachNote(chatId, note.id),
      }));
    return [...participantCandidates, ...noteCandidates];
  }, [chatId, participants, allNotes]);
}
