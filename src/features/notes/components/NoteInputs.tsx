import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, Input, space, typeScale } from '@/ui';

import { queueEdit } from '../autosave';
import type { Note } from '../model/note';

// Both inputs are uncontrolled, so a key press causes no render and sends no text to the native view.

export function TitleInput({ note, autoFocus }: { note: Note; autoFocus: boolean }) {
  const { t } = useTranslation('notes');
  const [initialNote] = useState(note);
  return (
    <Input
      label={t('editor.title')}
      placeholder={t('editor.title')}
      autoFocus={autoFocus}
      defaultValue={initialNote.title}
      onChangeText={(title) => queueEdit(initialNote, { title })}
      style={styles.title}
    />
  );
}

export function BodyInput({ note }: { note: Note }) {
  const { t } = useTranslation('notes');
  const [initialNote] = useState(note);
  const { bottom } = useSafeAreaInsets();
  return (
    <Input
      multiline
      label={t('editor.body')}
      placeholder={t('editor.placeholder')}
      defaultValue={initialNote.body}
      onChangeText={(body) => queueEdit(initialNote, { body })}
      style={[styles.body, { paddingBottom: bottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: 52,
    paddingHorizontal: 0,
    fontSize: typeScale.display.fontSize,
    fontWeight: '600',
  },
  body: { ...column, flex: 1, paddingHorizontal: space.lg, paddingTop: space.sm },
});
