import type { Message } from '@consort/engine/transcript';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { column, space } from '@/ui';

import type { FollowingListProps } from '../../hooks/use-following';
import { useUnfoldedRows } from '../../hooks/use-unfolded-rows';
import { createThreadRowBuilder, type Row } from '../../model/rows';
import { RowView } from '../message/RowView';

const ESTIMATED_ROW_HEIGHT = 140;

const KEYBOARD_PROPS = Platform.select<
  Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>
>({
  ios: { keyboardDismissMode: 'interactive', keyboardShouldPersistTaps: 'handled' },
  android: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' },
});

interface Props extends FollowingListProps {
  messages: Message[];
  initialMessageId?: string;
  fromTop?: boolean;
  header?: ReactNode;
  onStartReached: () => void;
  ref: Ref<LegendListRef>;
}

const getRowKey = ({ key }: Row) => key;
const getRowType = ({ type }: Row) => type;

const renderRow = ({ item }: { item: Row }) => (
  <View style={styles.column}>
    <RowView row={item} />
  </View>
);

/** The virtualized list of a thread's rows. */
export function RowList({ messages, initialMessageId, fromTop, header, ...listProps }: Props) {
  const [buildRows] = useState(createThreadRowBuilder);
  const allRows = useMemo(() => buildRows(messages), [buildRows, messages]);
  const rows = useUnfoldedRows(allRows);
  const [initialIndex] = useState(() =>
    rows.findIndex(({ messageId }) => messageId === initialMessageId),
  );
  return (
    <LegendList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      recycleItems={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      {...(initialIndex < 0
        ? { initialScrollAtEnd: !fromTop }
        : { initialScrollIndex: initialIndex })}
      maintainVisibleContentPosition
      {...KEYBOARD_PROPS}
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      ListFooterComponent={<View style={styles.footer} />}
      style={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { ...column, paddingHorizontal: space.lg },
  footer: { height: space.lg },
});
