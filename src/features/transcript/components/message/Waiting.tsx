import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { makeStyles, radius, TARGET } from '@/ui';

const DELAYS_MS = [0, 200, 400];

const PULSE = {
  animationName: { from: { opacity: 0.25 }, to: { opacity: 1 } },
  animationDuration: 600,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Stands where a reply is about to start. */
export function Waiting() {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label={t('waiting')} style={styles.dots}>
      {DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !still && { ...PULSE, animationDelay }]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dots: { height: TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colors.subtle },
}));
