import { scopedId } from '@/features/servers';
import type { Dependant, Subject } from '@/services/lifecycle';

import { jobs, type Job } from './job';
import { getStepServerIds } from './step-targets';

function isDependant(job: Job, { kind, id, serverId = '' }: Subject): boolean {
  switch (kind) {
    case 'provider':
      // A server job runs on the server's own key.
      return job.target === 'device' && job.provider === id;
    case 'note':
      return job.noteIds.includes(id);
    case 'server':
      return job.serverId === id || getStepServerIds(job.steps).includes(id);
    case 'agent':
      return job.steps.some(
        ({ targetType, targetId }) => targetType === 'agent' && targetId === scopedId(serverId, id),
      );
    case 'toolServer':
      return job.steps.some(
        ({ targetType, targetId }) =>
          targetType === 'tool' && targetId.startsWith(`${scopedId(serverId, id)}/`),
      );
  }
}

export function findDependantJobs(subject: Subject): Dependant[] {
  return jobs
    .all()
    .filter((job) => isDependant(job, subject))
    .map(({ name }) => ({ kind: 'job', name }));
}
