import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, column, hairline, makeStyles, space, type Action } from '@/ui';

import { continueInChat, resumeRun } from '../../actions/run-actions';
import { useRunJob } from '../../hooks/use-run-job';
import { jobs } from '../../model/job';
import { isResumable } from '../../model/runs/device-runs';
import { isActive, type Run } from '../../model/runs/run';

/** The two next steps after a run has ended. While it is active, only the home bar's inset. */
export function RunFooter({ run }: { run: Run }) {
  const { t } = useTranslation('jobs');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const job = jobs.useOne(run.jobId);
  const runJob = useRunJob((href) => router.replace(href));
  if (isActive(run) || !job) return <View style={{ height: bottom }} />;

  const resume: Action = { label: t('run.resume'), onPress: () => resumeRun(job, run) };
  const runAgain: Action = {
    label: t('run.again'),
    onPress: () => runJob(job),
  };
  const openChat: Action = { label: t('run.continueInChat'), onPress: () => continueInChat(run) };
  const [secondaryAction, primaryAction] = isResumable(run)
    ? [runAgain, resume]
    : [openChat, runAgain];

  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={styles.buttons}>
        <Button {...secondaryAction} style={styles.button} />
        <Button {...primaryAction} variant="primary" style={styles.button} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  footer: { borderTopWidth: hairline, borderColor: colors.border },
  buttons: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
