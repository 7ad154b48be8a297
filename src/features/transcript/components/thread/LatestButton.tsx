import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hairline, Icon, makeStyles, radius, space, Tappable, Text } from '@/ui';

export function LatestButton({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <View style={styles.face}>
        <Icon icon={ArrowDown} size={16} tone="text" />
        <Text variant="detail" strong>
          {t('latest')}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.full,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
}));
