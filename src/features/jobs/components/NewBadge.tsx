import { View } from 'react-native';

import { makeStyles, radius, space, Text } from '@/ui';

export function NewBadge({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="caption" tone="inverse" strong>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
