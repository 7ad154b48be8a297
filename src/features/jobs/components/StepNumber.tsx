import { View } from 'react-native';

import { makeStyles, radius, space, Text } from '@/ui';

export function StepNumber({ index }: { index: number }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Text variant="caption" tone="muted" strong centered>
        {index + 1}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  circle: {
    minWidth: 24,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
