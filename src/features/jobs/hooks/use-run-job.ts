import type { JobInput } from '@consort/engine/jobs';
import { router, useNavigationContainerRef, type Href } from 'expo-router';
import type { Route } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/ui';

import { runAndOpen } from '../actions/run-actions';
import type { Job } from '../model/job';

/**
 * Returns a function that runs a job and passes the run's screen to `openRun`. The checks before a
 * run can take seconds, so if the user has changed screens by then, a toast links to it instead.
 */
export function useRunJob(openRun: (href: Href) => void) {
  const { t } = useTranslation('jobs');
  const navigationRef = useNavigationContainerRef();
  // Expo Router declares no root param list, which leaves the route without a type.
  const getRouteKey = () => (navigationRef.getCurrentRoute() as Route<string> | undefined)?.key;

  return (job: Job, requestedInputs?: JobInput[]): Promise<void> => {
    const initialRouteKey = getRouteKey();
    function handleStarted(href: Href) {
      if (getRouteKey() === initialRouteKey) return openRun(href);
      showToast({
        message: t('started', { name: job.name }),
        action: { label: t('viewRun'), onPress: () => router.navigate(href) },
      });
    }
    return runAndOpen(job, handleStarted, requestedInputs);
  };
}
