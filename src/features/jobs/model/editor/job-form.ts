import { cronOf, presetOf, type JobStep, type SchedulePreset } from '@consort/engine/jobs';
import type { ModelRef } from '@consort/engine/transcript';

import type { Job, JobSchedule } from '../job';
import { getDeviceTimeZone } from '../time-zone';
import { formatArguments, parseArguments } from './json-text';

/** Holds the values of every preset, so that switching between presets loses none. */
export interface ScheduleValues {
  enabled: boolean;
  kind: SchedulePreset['kind'];
  hour: number;
  minute: number;
  days: number[];
  cron: string;
  timeZone: string;
}

interface StepValues extends Omit<JobStep, 'args'> {
  /** JSON as the user typed it, which may not parse. */
  argumentsText: string;
}

export interface JobFormValues extends Pick<
  Job,
  'name' | 'folderId' | 'prompt' | 'noteIds' | 'target' | 'serverId'
> {
  model: ModelRef | null;
  steps: StepValues[];
  inputs: { name: string; defaultValue: string }[];
  schedule: ScheduleValues;
}

function toScheduleValues(schedule: JobSchedule | null): ScheduleValues {
  const defaults: ScheduleValues = {
    enabled: false,
    kind: 'daily',
    hour: 8,
    minute: 0,
    days: [1, 2, 3, 4, 5],
    cron: '',
    timeZone: getDeviceTimeZone(),
  };
  if (!schedule) return defaults;
  return {
    ...defaults,
    ...presetOf(schedule.cron),
    enabled: !schedule.paused,
    timeZone: schedule.timeZone,
  };
}

export function toFormValues(job: Job): JobFormValues {
  const { name, folderId, provider, modelId, prompt, noteIds, target, serverId } = job;
  return {
    name,
    folderId,
    model: modelId ? { provider, modelId } : null,
    prompt,
    steps: job.steps.map(({ args, ...step }) => ({
      ...step,
      argumentsText: formatArguments(args),
    })),
    inputs: job.inputs.map((input) => ({
      name: input.name,
      defaultValue: input.defaultValue ?? '',
    })),
    noteIds,
    target,
    serverId,
    schedule: toScheduleValues(job.schedule),
  };
}

/** Switching the schedule off pauses the saved rule, if there is one. */
function toSchedule(
  { target, schedule }: JobFormValues,
  savedSchedule: JobSchedule | null,
): JobSchedule | null {
  if (target === 'device') return null;
  if (!schedule.enabled) return savedSchedule && { ...savedSchedule, paused: true };
  return { cron: cronOf(schedule), timeZone: schedule.timeZone, paused: false };
}

/** Applies `values` to `baseJob`. Arguments that do not parse become `{}`. */
export function toJob(values: JobFormValues, baseJob: Job): Job {
  return {
    ...baseJob,
    name: values.name.trim(),
    folderId: values.folderId,
    provider: values.model?.provider ?? '',
    modelId: values.model?.modelId ?? '',
    prompt: values.prompt,
    steps: values.steps.map(({ targetType, targetId, argumentsText }) => {
      const result = parseArguments(argumentsText);
      return { targetType, targetId, args: 'value' in result ? result.value : {} };
    }),
    inputs: values.inputs.map(({ name, defaultValue }) => ({
      name: name.trim(),
      ...(defaultValue && { defaultValue }),
    })),
    noteIds: values.noteIds,
    target: values.target,
    serverId: values.target === 'server' ? values.serverId : null,
    schedule: toSchedule(values, baseJob.schedule),
  };
}
