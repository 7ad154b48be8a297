import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** Scrolls what is wider than the screen. It takes focus, so that a keyboard can scroll it too. */
export function Sideways({ style, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      {...props}
      style={[styles.sideways, style]}
    />
  );
}

const styles = StyleSheet.create({ sideways: { flexGrow: 0 } });
