import { FlatList, Keyboard, type FlatListProps } from 'react-native';

import { useBodyStyle } from './use-body-style';

/** A screen's body for a list of any length. Put each row in a CardSlice. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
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
