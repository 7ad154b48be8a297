import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoteChip, NotePicker, notes } from '@/features/notes';
import { Cluster, Row, Section, space } from '@/ui';

import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';

export function NotesSection({ errors }: { errors: FormError[] }) {
  const { t } = useTranslation('jobs');
  const { value, onChange } = useController<JobFormValues, 'noteIds'>({ name: 'noteIds' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allNotes = notes.useAll();
  const noteIds = value.filter((noteId) => allNotes.some(({ id }) => id === noteId));
  return (
    <>
      <Section
        title={t('editor.notes')}
        hint={t('editor.notesHint')}
        error={getErrorMessage(errors, 'notes')}
      >
        {noteIds.length > 0 && (
          <Cluster style={styles.chips}>
            {noteIds.map((noteId) => (
              <NoteChip
                key={noteId}
                id={noteId}
                onRemove={() => onChange(noteIds.filter((id) => id !== noteId))}
              />
            ))}
          </Cluster>
        )}
        <Row
          icon={Paperclip}
          title={t('editor.attachNotes')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      <NotePicker
        open={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        noteIds={noteIds}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
