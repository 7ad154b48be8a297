import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldNote, space } from '@/ui';

/** Renders `hint` directly below a list's card, followed by `children`. */
export function ListFooter({ hint, children }: { hint?: string; children?: ReactNode }) {
  return (
    <View style={[styles.footer, !!hint && styles.withHint]}>
      <FieldNote hint={hint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.xl, paddingTop: space.xl },
  withHint: { paddingTop: space.sm },
});
