import type { Message } from '@consort/engine/transcript';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cluster, CopyButton, makeStyles, radius, space } from '@/ui';

import { useHost } from '../../hooks/use-host';
import { textRunsOf } from '../../model/runs';
import { FilledSurfaceContext } from '../markdown/contexts';
import { Markdown } from '../markdown/Markdown';
import { ShowMoreButton } from '../ShowMoreButton';
import { Attachments } from './Attachments';
import { NoteChip } from './NoteChip';

/** A longer message, typically pasted text, is collapsed to its first `PREVIEW_LENGTH` characters. */
const MAX_EXPANDED_LENGTH = 1500;
const PREVIEW_LENGTH = 400;

function Bubble({ content }: { content: string }) {
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(content.length <= MAX_EXPANDED_LENGTH);
  const text = isExpanded ? content : `${textRunsOf(content, PREVIEW_LENGTH)[0]} …`;
  return (
    <View style={styles.bubble}>
      <FilledSurfaceContext value>
        <Markdown text={text} />
      </FilledSurfaceContext>
      {!isExpanded && <ShowMoreButton onPress={() => setExpanded(true)} />}
    </View>
  );
}

/** A message that the user sent. */
export function Request({ message }: { message: Message }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { Actions, After } = useHost();
  const { content, notes } = message;
  return (
    <>
      <View role="article" aria-label={t('you')} style={styles.request}>
        <Attachments message={message} />
        {notes.length > 0 && (
          <Cluster style={styles.atEnd}>
            {notes.map((note) => (
              <NoteChip key={note.id} note={note} />
            ))}
          </Cluster>
        )}
        {!!content && <Bubble content={content} />}
        <View style={styles.actions}>
          {!!content && <CopyButton text={content} label={t('copyMessage')} />}
          {Actions && <Actions message={message} />}
        </View>
      </View>
      {After && <After message={message} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  request: { width: '86%', alignSelf: 'flex-end', paddingTop: space.sm },
  atEnd: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderBottomRightRadius: radius.xs,
    backgroundColor: colors.bubble,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -space.sm,
  },
}));
