import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { FolderPicker } from '@/features/folders';
import { useDetailPath, useOpenDetail } from '@/hooks/use-panes';
import { formatRecent } from '@/i18n';
import { createSnippet } from '@/services/snippet';
import type { Matcher } from '@/services/text-search';
import { ExcerptText, IconButton, Row, showMenu } from '@/ui';

import { deleteNote, shareNote } from '../actions';
import type { Note } from '../model/note';
import { notes, getNoteTitle } from '../store';

export function NoteRow({
  note,
  matcher,
  indentStyle,
}: {
  note: Note;
  matcher: Matcher | null;
  indentStyle: ViewStyle;
}) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const [isFolderPickerOpen, setIsFolderPickerOpen] = useState(false);
  const href = `/notes/${note.id}`;
  const title = getNoteTitle(note);
  const excerpt = matcher?.excerpt(note.body);

  const showActions = () =>
    showMenu({
      title,
      items: [
        { icon: FolderInput, label: t('move'), onPress: () => setIsFolderPickerOpen(true) },
        { icon: Share, label: t('share'), onPress: () => shareNote(note) },
        { icon: Trash, label: t('delete'), danger: true, onPress: () => deleteNote(note) },
      ],
    });

  return (
    <>
      <Row
        icon={FileText}
        title={title}
        detail={
          excerpt
            ? undefined
            : [formatRecent(note.updatedAt), createSnippet(note.body)].filter(Boolean).join(' · ')
        }
        lines={1}
        highlighted={useDetailPath() === href}
        onPress={() => openDetail(href)}
        onLongPress={showActions}
        actions={
          <IconButton icon={Ellipsis} label={t('moreFor', { name: title })} onPress={showActions} />
        }
        style={indentStyle}
      >
        {excerpt && <ExcerptText excerpt={excerpt} />}
      </Row>
      <FolderPicker
        kind="notes"
        open={isFolderPickerOpen}
        onClose={() => setIsFolderPickerOpen(false)}
        value={note.folderId}
        onChoose={(folderId) => notes.update(note.id, { folderId, updatedAt: Date.now() })}
      />
    </>
  );
}
