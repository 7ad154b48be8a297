import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space } from '../theme/tokens';
import { useBodyStyle } from './use-body-style';

/** Leaves room for a field's error between it and the keyboard. */
const KEYBOARD_GAP = 64;

/** A screen's scrolling body. It keeps the focused field above the keyboard. */
export function Page({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[useBodyStyle(), styles.sections]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.xl } });
