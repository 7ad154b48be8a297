import type { Message } from '@consort/engine/transcript';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useMutation } from '@tanstack/react-query';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showFault } from '@/ui';

import { useAnnouncements } from '../../hooks/use-announcements';
import { createFoldStore, FoldsContext } from '../../hooks/use-fold';
import { useFollowing } from '../../hooks/use-following';
import { HostContext, NO_HOST, type TranscriptHost } from '../../hooks/use-host';
import { LatestButton } from './LatestButton';
import { RowList } from './RowList';

export interface ThreadHandle {
  showLatest: () => void;
}

interface Props {
  /** Oldest first. Only a message whose identity changed is rendered again. */
  messages: Message[];
  host?: TranscriptHost;
  /** Set only while older messages exist. */
  onLoadOlder?: () => Promise<unknown>;
  initialMessageId?: string;
  /** Opens at the first message instead of the last. */
  fromTop?: boolean;
  header?: ReactNode;
  ref?: Ref<ThreadHandle>;
}

export const ThreadList = memo(function ThreadList({
  messages,
  host = NO_HOST,
  onLoadOlder,
  header,
  ref,
  ...rowListProps
}: Props) {
  const { t } = useTranslation('transcript');
  const listRef = useRef<LegendListRef>(null);
  const { mutate, isPending: isLoadingOlder } = useMutation({
    mutationFn: async () => onLoadOlder?.(),
    onError: (error) => showFault(error),
  });
  const loadOlder = useCallback(() => {
    if (onLoadOlder && !isLoadingOlder) mutate();
  }, [onLoadOlder, isLoadingOlder, mutate]);
  const { isScrolledBack, startFollowing, stopFollowing, listProps } = useFollowing(listRef);
  const [store] = useState(createFoldStore);
  const folds = useMemo(
    () => ({ store, isScrolledBack, onToggle: stopFollowing }),
    [store, isScrolledBack, stopFollowing],
  );

  useAnnouncements(messages.at(-1));
  useImperativeHandle(ref, () => ({ showLatest: startFollowing }), [startFollowing]);

  // Memoized because the thread renders again for every streamed token.
  const loadOlderButton = useMemo(
    () =>
      onLoadOlder && (
        <Button
          compact
          variant="plain"
          label={t('earlier')}
          busy={isLoadingOlder}
          onPress={loadOlder}
        />
      ),
    [onLoadOlder, isLoadingOlder, loadOlder, t],
  );
  return (
    <HostContext value={host}>
      <FoldsContext value={folds}>
        <View role="region" aria-label={t('messages')} style={styles.thread}>
          <RowList
            ref={listRef}
            messages={messages}
            header={loadOlderButton ?? header}
            onStartReached={loadOlder}
            {...rowListProps}
            {...listProps}
          />
          {isScrolledBack && <LatestButton onPress={startFollowing} />}
        </View>
      </FoldsContext>
    </HostContext>
  );
});

const styles = StyleSheet.create({ thread: { flex: 1 } });
