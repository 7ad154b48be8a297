export {
  JOB_NAME_LIMIT,
  jobDefinitionSchema,
  jobInputSchema,
  jobStepSchema,
  runStatusSchema,
  scheduleRuleSchema,
} from './definition';
export type { JobDefinition, JobInput, JobStep, RunStatus, ScheduleRule } from './definition';
