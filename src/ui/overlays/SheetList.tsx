import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme/tokens';

interface Props<Item> extends Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'extraData'
  | 'ListEmptyComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
> {
  /** Stays above the list, where no keyboard covers it: a search field or a banner. */
  pinned?: ReactNode;
}

/** The body of a tall sheet. */
export function SheetList<Item>({ pinned, ...list }: Props<Item>) {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + space.lg;
  return (
    <>
      {!!pinned && <View style={styles.pinned}>{pinned}</View>}
      <BottomSheetFlatList
        {...list}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
