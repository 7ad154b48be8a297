export { isTimeZone } from './clock';
export {
  JOB_NAME_LIMIT,
  JOB_STEP_LIMIT,
  jobDefinitionSchema,
  jobInputSchema,
  runStatusSchema,
  scheduleRuleSchema,
} from './definition';
export type { JobDefinition, JobInput, JobStep, RunStatus, ScheduleRule } from './definition';
export { BUILT_IN_PLACEHOLDERS, fillJob, inputsToAsk } from './fill';
export type { JobTarget, JobValues } from './fill';
export { jobFromChat } from './from-chat';
export { runOutcome, type RunFailure } from './outcome';
export { comparePlan, type PlannedStep } from './plan';
export { cronOf, presetOf, type SchedulePreset } from './presets';
export { nextRunTimes, validateSchedule, whenDue, type ScheduleProblem } from './schedule';
export { jobTurn, runMessages } from './turn';
export { validateJob, type JobProblem, type JobSurroundings } from './validate';
