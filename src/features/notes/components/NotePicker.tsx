import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkNotes } from '@consort/engine/conductor';

import { FolderRow, getIndentStyle, getTreeRowKey, useTreeRows } from '@/features/folders';
import { Banner, EmptyState, NoMatches, OptionRow, SearchField, Sheet, SheetList } from '@/ui';

import { useNoteSearch } from '../hooks/use-note-search';
import { notes, getNotesLimitError, getNoteTitle, snapshotNotes } from '../store';

interface Props {
  open: boolean;
  onClose: () => void;
  noteIds: string[];
  onChange: (noteIds: string[]) => void;
}

/** Attaches notes to a message or a job, as long as their text stays within the limit. */
export function NotePicker(props: Props) {
  const { t } = useTranslation('notes');
  const { total, limit } = checkNotes(snapshotNotes(props.noteIds));
  return (
    <Sheet
      tall
      open={props.open}
      onClose={props.onClose}
      title={t('picker.title')}
      subtitle={t('picker.used', { total, limit })}
    >
      <NoteOptions {...props} />
    </Sheet>
  );
}

function NoteOptions({ onClose, noteIds, onChange }: Props) {
  const { t } = useTranslation('notes');
  const { allNotes, searchResults, setQuery } = useNoteSearch();
  const rows = useTreeRows('notes', allNotes, searchResults).filter(
    (row) => 'item' in row || row.itemCount > 0,
  );
  const [limitError, setLimitError] = useState<string>();

  const toggleNote = (id: string) => {
    const isAdding = !noteIds.includes(id);
    const nextIds = isAdding ? [...noteIds, id] : noteIds.filter((other) => other !== id);
    const nextError = isAdding ? getNotesLimitError(snapshotNotes(nextIds)) : undefined;
    setLimitError(nextError);
    if (!nextError) onChange(nextIds);
  };
  const openNewNote = () => {
    onClose();
    router.navigate('/notes/new');
  };

  return (
    <SheetList
      pinned={
        allNotes.length > 0 && (
          <>
            <SearchField label={t('search')} onSearch={setQuery} />
            {!!limitError && <Banner title={t('picker.blocked')} detail={limitError} />}
          </>
        )
      }
      data={rows}
      keyExtractor={getTreeRowKey}
      ListEmptyComponent={
        searchResults ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={NotebookText}
            title={t('empty.title')}
            hint={t('empty.hint')}
            actions={[{ label: t('empty.write'), onPress: openNewNote }]}
          />
        )
      }
      renderItem={({ item: row }) =>
        'folder' in row ? (
          <FolderRow {...row} />
        ) : (
          <OptionRow
            role="checkbox"
            icon={FileText}
            title={getNoteTitle(row.item)}
            detail={t('characters', { count: row.item.body.length })}
            lines={1}
            checked={noteIds.includes(row.item.id)}
            disabled={notes.isUnreadable(row.item)}
            onPress={() => toggleNote(row.item.id)}
            style={getIndentStyle(row.depth)}
          />
        )
      }
    />
  );
}
