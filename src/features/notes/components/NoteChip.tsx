import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';

import { Chip } from '@/ui';

import { notes, getNoteTitle } from '../store';

/** A chip that opens the note `id` in the editor. Renders nothing if the note was deleted. */
export function NoteChip({ id, onRemove }: { id: string; onRemove?: () => unknown }) {
  const note = notes.useOne(id);
  return note ? (
    <Chip
      icon={FileText}
      label={getNoteTitle(note)}
      onPress={() => router.navigate(`/notes/${id}`)}
      onRemove={onRemove}
    />
  ) : null;
}
