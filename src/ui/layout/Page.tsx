import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space } from '../theme/tokens';
import { useBodyStyle } from './use-body-style';

/** Leaves room for a field's error between it and the keyboard. */
const KEYBOARD_GAP = 64;

/** A screen's scrolling body. It keeps the focused field above the keyboard. */
export function Page({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useScrollToTop(scrollViewRef);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={KEYBOARD_GAP}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      <View style={[useBodyStyle(), styles.sections]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.xl } });
