import FileUp from 'lucide-react-native/icons/file-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addFolder, FolderTree } from '@/features/folders';
import { useOpenDetail } from '@/hooks/use-panes';
import { Banner, EmptyState, IconButton, NoMatches, Screen, SearchField } from '@/ui';

import { importNotes, noteRemover } from '../actions';
import { useNoteSearch } from '../hooks/use-note-search';
import { NoteRow } from './NoteRow';

export function NotesScreen() {
  const { t } = useTranslation(['notes', 'folders']);
  const openDetail = useOpenDetail();
  const { allNotes, searchResults, matcher, setQuery } = useNoteSearch();
  const [importErrors, setImportErrors] = useState<string[]>([]);

  const createAction = { icon: Plus, label: t('new'), onPress: () => openDetail('/notes/new') };
  const importAction = {
    icon: FileUp,
    label: t('import.action'),
    onPress: async () => setImportErrors(await importNotes()),
  };

  return (
    <Screen
      root
      title={t('title')}
      actions={
        <>
          <IconButton {...importAction} />
          <IconButton
            icon={FolderPlus}
            label={t('folders:new')}
            onPress={() => addFolder('notes')}
          />
          <IconButton primary {...createAction} />
        </>
      }
      pinned={
        <>
          {(allNotes.length > 0 || searchResults) && (
            <SearchField label={t('search')} onSearch={setQuery} />
          )}
          {importErrors.length > 0 && (
            <Banner
              title={t('import.refused', { count: importErrors.length })}
              detail={importErrors.join('\n')}
              onDismiss={() => setImportErrors([])}
            />
          )}
        </>
      }
    >
      <FolderTree
        kind="notes"
        items={allNotes}
        searchResults={searchResults}
        renderItem={(note, indentStyle) => (
          <NoteRow note={note} matcher={matcher} indentStyle={indentStyle} />
        )}
        onAddItem={(folderId) => openDetail({ pathname: '/notes/new', params: { folderId } })}
        itemRemover={noteRemover}
        empty={
          searchResults ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={NotebookText}
              title={t('empty.title')}
              hint={t('empty.hint')}
              actions={[
                { ...createAction, label: t('empty.write') },
                { ...importAction, label: t('empty.import') },
              ]}
            />
          )
        }
      />
    </Screen>
  );
}
