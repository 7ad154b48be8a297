import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/ui';

import { createNote, notes } from '../store';
import { NoteEditor } from './NoteEditor';

export function NoteScreen() {
  const { t } = useTranslation('notes');
  const { id, folderId = null } = useLocalSearchParams<{ id?: string; folderId?: string }>();
  // A new note is stored at its first edit, so opening the editor creates no empty record.
  const [newNote] = useState(() => createNote({ folderId }));
  const [isNew, setIsNew] = useState(!id);
  const storedNote = notes.useOne(id ?? newNote.id);
  if (storedNote && isNew) setIsNew(false);

  const note = storedNote ?? (isNew ? newNote : undefined);
  if (note && !notes.isUnreadable(note))
    return <NoteEditor key={note.id} note={note} isNew={isNew} />;
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={FileX}
        title={t(note ? 'unreadable' : 'gone')}
        hint={note && t('unreadableHint')}
      />
    </Screen>
  );
}
