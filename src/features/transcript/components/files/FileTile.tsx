import { View } from 'react-native';

import { hairline, Icon, makeStyles, radius, space, Tappable, Text, Tile, type Glyph } from '@/ui';

interface Props {
  icon: Glyph;
  title: string;
  detail: string;
  /** What a tap does. Without it, the tile only informs. */
  action?: { icon: Glyph; label: string; onPress: () => unknown };
}

export function FileTile({ icon, title, detail, action }: Props) {
  const styles = useStyles();
  const content = (
    <>
      <Tile icon={icon} />
      <View style={styles.words}>
        <Text variant="label" strong numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      </View>
    </>
  );
  if (!action) return <View style={styles.tile}>{content}</View>;
  return (
    <Tappable aria-label={action.label} onPress={action.onPress} style={styles.tile}>
      {content}
      <Icon icon={action.icon} size={16} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    width: 320,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
