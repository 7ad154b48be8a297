import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { FlatList, Keyboard, type FlatListProps } from 'react-native';

import { usePending } from '@/hooks/use-pending';

import { showFault } from '../overlays/toast';
import { useBodyStyle } from './use-body-style';

interface Props<Item> extends Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's body for a list of any length. Put each row in a CardSlice. */
export function List<Item>({ onRefresh, ...props }: Props<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const [handleRefresh, isRefreshing] = usePending(() => onRefresh?.(), showFault);
  return (
    <FlatList
      ref={listRef}
      onRefresh={onRefresh && handleRefresh}
      refreshing={isRefreshing}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => Keyboard.dismiss()}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={useBodyStyle()}
      {...props}
    />
  );
}
