import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, Input, space, typeScale } from '@/ui';

import { queueEdit } from '../autosave';
import type { Note } from '../model/note';

/**
 * Returns the props of a controlled input for `fieldName`. On iOS an uncontrolled input reverts to
 * its `defaultValue` whenever its text style changes, as it does with the colour scheme.
 */
function useNoteField(note: Note, fieldName: 'title' | 'body') {
  const [value, setValue] = useState(note[fieldName]);
  function handleChangeText(text: string) {
    setValue(text);
    queueEdit(note, { [fieldName]: text });
  }
  return { value, onChangeText: handleChangeText };
}

export function TitleInput({ note, autoFocus }: { note: Note; autoFocus: boolean }) {
  const { t } = useTranslation('notes');
  const fieldProps = useNoteField(note, 'title');
  return (
    <Input
      label={t('editor.title')}
      placeholder={t('editor.title')}
      autoFocus={autoFocus}
      {...fieldProps}
      style={styles.title}
    />
  );
}

export function BodyInput({ note }: { note: Note }) {
  const { t } = useTranslation('notes');
  const fieldProps = useNoteField(note, 'body');
  const { bottom } = useSafeAreaInsets();
  return (
    <Input
      multiline
      label={t('editor.body')}
      placeholder={t('editor.placeholder')}
      {...fieldProps}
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
