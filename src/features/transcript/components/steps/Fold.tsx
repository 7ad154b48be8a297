import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, space, Tappable } from '@/ui';

import { OuterFoldContext, type Fold } from '../../hooks/use-fold';

/** A summary line that opens and closes `fold`. */
export function FoldToggle({
  fold,
  style,
  children,
}: PropsWithChildren<{ fold: Fold; style?: StyleProp<ViewStyle> }>) {
  return (
    <Tappable aria-expanded={fold.open} onPress={fold.toggle} style={[styles.toggle, style]}>
      {children}
      <Icon icon={fold.open ? ChevronDown : ChevronRight} size={14} tone="subtle" />
    </Tappable>
  );
}

/** Renders `children` while `fold` is open. */
export function FoldContent({ fold, children }: PropsWithChildren<{ fold: Fold }>) {
  return fold.open && <OuterFoldContext value={fold.path}>{children}</OuterFoldContext>;
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
});
