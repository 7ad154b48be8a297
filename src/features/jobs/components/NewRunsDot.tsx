import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, radius, space } from '@/ui';

import { runs } from '../model/runs/run';

/** Overlays the Jobs tab's icon while any run is marked as new. */
export function NewRunsDot() {
  const { t } = useTranslation('jobs');
  const styles = useStyles();
  const count = runs.useAll().filter(({ isNew }) => isNew).length;
  return count > 0 ? (
    <View role="img" aria-label={t('run.newCount', { count })} style={styles.dot} />
  ) : null;
}

const useStyles = makeStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 2,
    right: 10,
    width: space.sm,
    height: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
}));
