import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, space, Text } from '@/ui';

import type { Ending } from '../model/ending';

const ICONS = { muted: Info, warning: TriangleAlert, danger: CircleAlert };

/** A remark that is part of the record. Unlike a banner, it is quiet and never announces itself. */
export function Notice({ title, detail, tone, children }: PropsWithChildren<Ending>) {
  return (
    <View style={styles.notice}>
      <View style={styles.icon}>
        <Icon icon={ICONS[tone]} size={16} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text variant="label" tone={tone} strong={tone !== 'muted'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" tone="muted" selectable>
            {detail}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 2 },
  words: { flex: 1, gap: 2 },
});
