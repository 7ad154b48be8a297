import type { Message } from '@consort/engine/transcript';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import {
  memo,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { usePending } from '@/hooks/use-pending';
import { Button, column, showFault, space } from '@/ui';

import { useAnnouncements } from '../../hooks/use-announcements';
import { useFollowing } from '../../hooks/use-following';
import type { TranscriptHost } from '../../hooks/use-host';
import { createThreadReader, type Row } from '../../model/rows';
import { RowView } from '../message/RowView';
import { TranscriptScope } from '../TranscriptScope';
import { LatestButton } from './LatestButton';

const USUAL_ROW_HEIGHT = 140;

export interface ThreadHandle {
  showLatest: () => void;
  showMessage: (id: string) => void;
}

interface Props {
  /** Oldest first. Only one whose identity has changed is drawn again. */
  messages: Message[];
  host?: TranscriptHost;
  /** Given only while there are older messages. */
  onLoadOlder?: () => Promise<unknown>;
  initialMessageId?: string;
  /** Opens at the start, as a document does, and not at the newest message. */
  fromTop?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<ThreadHandle>;
}

const keyOf = ({ key }: Row) => key;
const typeOf = ({ type }: Row) => type;

const drawRow = ({ item }: { item: Row }) => (
  <View style={styles.column}>
    <RowView row={item} />
  </View>
);

export const ThreadList = memo(function ThreadList({
  messages,
  host,
  onLoadOlder,
  initialMessageId,
  fromTop,
  header,
  footer,
  ref,
}: Props) {
  const { t } = useTranslation('transcript');
  const list = useRef<LegendListRef>(null);
  const [read] = useState(createThreadReader);
  const rows = useMemo(() => read(messages), [read, messages]);
  const indexOf = (id: string | undefined) => rows.findIndex(({ messageId }) => messageId === id);
  const [initialIndex] = useState(() => indexOf(initialMessageId));
  const [loadOlder, loadingOlder] = usePending(() => onLoadOlder?.(), showFault);
  const { away, follow, stay, listProps } = useFollowing(list);

  useAnnouncements(messages.at(-1));
  useImperativeHandle(ref, () => ({
    showLatest: follow,
    showMessage: (id) => {
      if (indexOf(id) >= 0)
        void list.current?.scrollToIndex({ index: indexOf(id), animated: false });
    },
  }));

  return (
    <TranscriptScope host={host} onToggle={stay}>
      <View role="region" aria-label={t('messages')} style={styles.fill}>
        <LegendList
          ref={list}
          data={rows}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={drawRow}
          recycleItems={false}
          estimatedItemSize={USUAL_ROW_HEIGHT}
          {...(initialIndex < 0
            ? { initialScrollAtEnd: !fromTop }
            : { initialScrollIndex: initialIndex })}
          alignItemsAtEnd={!fromTop}
          maintainVisibleContentPosition
          {...listProps}
          onStartReached={loadOlder}
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <View style={styles.column}>
              {onLoadOlder ? (
                <Button
                  compact
                  variant="plain"
                  label={t('earlier')}
                  busy={loadingOlder}
                  onPress={loadOlder}
                />
              ) : (
                header
              )}
            </View>
          }
          ListFooterComponent={<View style={[styles.column, styles.footer]}>{footer}</View>}
          style={styles.fill}
        />
        {away && <LatestButton onPress={follow} />}
      </View>
    </TranscriptScope>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...column, paddingHorizontal: space.lg },
  footer: { paddingBottom: space.lg },
});
