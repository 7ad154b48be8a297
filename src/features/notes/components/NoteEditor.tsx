import Folder from 'lucide-react-native/icons/folder';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FolderPicker, useFolderName } from '@/features/folders';
import { Markdown } from '@/features/transcript';
import { useGoBack } from '@/hooks/use-go-back';
import {
  Chip,
  Cluster,
  column,
  IconButton,
  KeyboardAvoidingScreen,
  Page,
  Segmented,
  space,
  Text,
} from '@/ui';

import { deleteNote, shareNote } from '../actions';
import { queueEdit, flushEdits } from '../autosave';
import type { Note } from '../model/note';
import { notes } from '../store';
import { BodyInput, TitleInput } from './NoteInputs';

const MODES = ['edit', 'preview'] as const;

export function NoteEditor({ note, isNew }: { note: Note; isNew: boolean }) {
  const { t } = useTranslation(['notes', 'common']);
  const goBack = useGoBack();
  const folderName = useFolderName(note.folderId);
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const [isFolderPickerOpen, setIsFolderPickerOpen] = useState(false);

  useEffect(() => flushEdits, []);

  const getSavedNote = () => {
    flushEdits();
    return notes.get(note.id) ?? note;
  };

  const handleDelete = async () => {
    if (await deleteNote(getSavedNote())) goBack();
  };

  return (
    <KeyboardAvoidingScreen
      title={
        <View style={styles.modes}>
          <Segmented
            label={t('editor.mode')}
            options={MODES.map((value) => ({ value, label: t(`editor.${value}`) }))}
            value={mode}
            onChange={(next) => {
              flushEdits();
              setMode(next);
            }}
          />
        </View>
      }
      actions={
        <>
          <IconButton
            icon={Share}
            label={t('common:share')}
            disabled={isNew}
            onPress={() => shareNote(getSavedNote())}
          />
          <IconButton
            icon={Trash}
            label={t('common:delete')}
            disabled={isNew}
            onPress={handleDelete}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <TitleInput note={note} autoFocus={isNew} />
        <Cluster style={styles.details}>
          <Chip icon={Folder} label={folderName} onPress={() => setIsFolderPickerOpen(true)} />
          <Text variant="caption" tone="subtle">
            {t('characters', { count: note.body.length })}
          </Text>
        </Cluster>
      </View>
      {mode === 'edit' ? (
        <BodyInput note={note} />
      ) : (
        <Page>
          {note.body.trim() ? (
            <Markdown text={note.body} />
          ) : (
            <Text tone="subtle">{t('editor.nothingToPreview')}</Text>
          )}
        </Page>
      )}
      <FolderPicker
        kind="notes"
        open={isFolderPickerOpen}
        onClose={() => setIsFolderPickerOpen(false)}
        value={note.folderId}
        onChoose={(folderId) => {
          queueEdit(note, { folderId });
          flushEdits();
        }}
      />
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  modes: { maxWidth: 240 },
  heading: { ...column, paddingHorizontal: space.lg },
  details: { justifyContent: 'space-between' },
});
