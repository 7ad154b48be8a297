import { View } from 'react-native';

import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { radius } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

function initialsOf(name: string): string {
  const words = name.split(/[\s_-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** Stands for a provider, agent or server. Logos would have to be fetched from third parties. */
export function Tile(props: { name: string } | { icon: Glyph }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      {'icon' in props ? (
        <Icon icon={props.icon} size={20} />
      ) : (
        <Text variant="label" tone="muted" strong allowFontScaling={false}>
          {initialsOf(props.name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
}));
