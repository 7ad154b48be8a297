import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, space, Tappable } from '@/ui';

import { OuterFoldContext, type Fold } from '../../hooks/use-fold';

interface Props {
  fold: Fold;
  summary: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A summary that opens to its details. */
export function Folded({ fold, summary, style, children }: Props) {
  return (
    <>
      <Tappable aria-expanded={fold.open} onPress={fold.toggle} style={[styles.summary, style]}>
        {summary}
        <Icon icon={fold.open ? ChevronDown : ChevronRight} size={14} tone="subtle" />
      </Tappable>
      {fold.open && <OuterFoldContext value={fold.path}>{children}</OuterFoldContext>}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
});
