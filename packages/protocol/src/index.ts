export {
  agentChangeSchema,
  agentListSchema,
  agentSchema,
  customAgentSchema,
  newAgentSchema,
} from './agents';
export type { Agent, AgentChange, NewAgent } from './agents';
export { catalogSchema, type Bundle, type Catalog } from './catalog';
export { createCompanionClient, type CompanionClient } from './client';
export {
  API_VERSION,
  errorBodySchema,
  modelListSchema,
  serverInfoSchema,
  type ServerInfo,
} from './info';
export { pairingLink } from './pairing';
export { parseRemoteAddress } from './remote-address';
export { scheduleListSchema, scheduleRequestSchema, scheduleSchema } from './schedules';
export type { Schedule, ScheduleRequest } from './schedules';
export { taskFilterSchema, taskListSchema, taskRequestSchema, taskSchema } from './tasks';
export type { Task, TaskFilter, TaskRequest, TaskSummary } from './tasks';
export { newToolServerSchema, toolServerListSchema, toolServerSchema } from './tool-servers';
export type { NewToolServer, ToolServer } from './tool-servers';
