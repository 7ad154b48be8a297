import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';

/** A screen that shrinks above the keyboard. Its last child must add the bottom safe-area inset. */
export function KeyboardAvoidingScreen(props: ComponentProps<typeof Screen>) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The view measures its window position once, and reads 0 if the navigator has not attached the
  // screen yet. With the header inside the view, 0 is also the correct position.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
