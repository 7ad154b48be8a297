import { StyleSheet, View } from 'react-native';

import type { Action } from '../action';
import { Button } from '../controls/Button';
import type { Glyph } from '../Icon';
import { Tile } from '../layout/Tile';
import { Text } from '../Text';
import { space } from '../theme/tokens';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint?: string;
  /** The first is the main one. */
  actions?: Action[];
}

export function EmptyState({ icon, title, hint, actions = [] }: Props) {
  return (
    <View style={styles.empty}>
      <Tile icon={icon} />
      <Text role="heading" aria-level={2} variant="title" centered>
        {title}
      </Text>
      {!!hint && (
        <Text variant="label" tone="muted" centered>
          {hint}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'plain'} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 48,
  },
  actions: { maxWidth: '100%', gap: space.xs, paddingTop: space.md },
});
