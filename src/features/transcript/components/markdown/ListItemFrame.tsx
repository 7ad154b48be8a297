import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { use, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/ui';

import type { ListItem } from '../../model/markdown/blocks';
import { startsRightToLeft } from '../../model/markdown/direction';
import { VoiceContext } from './contexts';
import { useProseStyles } from './use-prose-styles';

const BULLETS = ['•', '◦'];

/** A checkbox icon that is centred on a first line of `lineHeight`. */
function TaskBox({ checked, lineHeight }: { checked: boolean; lineHeight: number }) {
  const { t } = useTranslation('transcript');
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      aria-label={t(checked ? 'task.done' : 'task.open')}
      style={[styles.box, { height: lineHeight * fontScale }]}
    >
      <Icon icon={checked ? SquareCheck : Square} tone={checked ? 'success' : 'muted'} />
    </View>
  );
}

/** A bullet, number or task box, on the side where its item's words start. */
export function ListItemFrame({
  item,
  depth,
  children,
}: PropsWithChildren<{ item: ListItem; depth: number }>) {
  const prose = useProseStyles();
  const voice = use(VoiceContext);
  const mirrored = startsRightToLeft(item.blocks);
  return (
    <View role="listitem" style={mirrored ? styles.mirrored : styles.item}>
      {(item.number !== undefined || item.checked === undefined) && (
        <Text style={[prose[voice], mirrored && prose.rightToLeft, styles.marker]}>
          {item.number === undefined ? BULLETS[depth % BULLETS.length] : `${item.number}.`}
        </Text>
      )}
      {item.checked !== undefined && (
        <TaskBox checked={item.checked} lineHeight={prose[voice].lineHeight} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 6 },
  mirrored: { flexDirection: 'row-reverse', gap: 6 },
  marker: { minWidth: 20, flexShrink: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
  box: { width: 20, alignItems: 'center', justifyContent: 'center' },
});
