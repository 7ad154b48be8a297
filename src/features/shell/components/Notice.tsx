import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, makeStyles } from '@/ui';

/** A whole screen that says why the app cannot go on, and offers the way out. */
export function Notice(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center' },
}));
