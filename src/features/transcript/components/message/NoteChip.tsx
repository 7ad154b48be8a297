import type { NoteSnapshot } from '@consort/engine/transcript';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Sheet, space } from '@/ui';

import { Markdown } from '../markdown/Markdown';

/** Opens the note as it was sent, whatever has become of it since. */
export function NoteChip({ note, onRemove }: { note: NoteSnapshot; onRemove?: () => void }) {
  const { t } = useTranslation('transcript');
  const [open, setOpen] = useState(false);
  const title = note.title || t('note.untitled');
  return (
    <>
      <Chip icon={FileText} label={title} onPress={() => setOpen(true)} onRemove={onRemove} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title} subtitle={t('note.asSent')}>
        <View style={styles.body}>
          <Markdown text={note.body} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: space.lg, paddingTop: space.sm } });
