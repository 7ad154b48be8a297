import { agentListSchema, agentSchema, type AgentChange, type NewAgent } from './agents';
import { catalogSchema } from './catalog';
import { modelListSchema, serverInfoSchema } from './info';
import { createRequester, noAnswer, type CompanionAccess } from './request';
import { scheduleListSchema, scheduleSchema, type ScheduleRequest } from './schedules';
import { taskListSchema, taskSchema, type TaskFilter, type TaskRequest } from './tasks';
import { toolServerListSchema, toolServerSchema, type NewToolServer } from './tool-servers';

/** A path in which every value stays one segment, whatever it holds. */
function path(parts: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

function queryOf({ jobId, since, cursor }: TaskFilter): string {
  return new URLSearchParams({
    ...(jobId && { jobId }),
    ...(since && { since: String(since) }),
    ...(cursor && { cursor }),
  }).toString();
}

/** The one client of a companion server. Every call throws only Faults. */
export function createCompanionClient(access: CompanionAccess) {
  const request = createRequester(access);
  return {
    info: (signal?: AbortSignal) =>
      request('GET', '/v1/info', { answer: serverInfoSchema, signal }),
    models: async (signal?: AbortSignal) =>
      (await request('GET', '/v1/models', { answer: modelListSchema, signal })).models,
    catalog: (signal?: AbortSignal) =>
      request('GET', '/v1/catalog', { answer: catalogSchema, signal }),

    agents: async (signal?: AbortSignal) =>
      (await request('GET', '/v1/agents', { answer: agentListSchema, signal })).agents,
    agent: (id: string, signal?: AbortSignal) =>
      request('GET', path`/v1/agents/${id}`, { answer: agentSchema, signal }),
    addAgent: (body: NewAgent) => request('POST', '/v1/agents', { answer: agentSchema, body }),
    changeAgent: (id: string, body: AgentChange) =>
      request('PATCH', path`/v1/agents/${id}`, { answer: agentSchema, body }),
    updateAgent: (id: string) =>
      request('POST', path`/v1/agents/${id}/update`, { answer: agentSchema }),
    removeAgent: (id: string) => request('DELETE', path`/v1/agents/${id}`, { answer: noAnswer }),
    agentUrl: (id: string) => access.baseUrl + path`/a2a/${id}`,

    toolServers: async (signal?: AbortSignal) =>
      (await request('GET', '/v1/tool-servers', { answer: toolServerListSchema, signal }))
        .toolServers,
    addToolServer: (body: NewToolServer) =>
      request('POST', '/v1/tool-servers', { answer: toolServerSchema, body }),
    removeToolServer: (id: string) =>
      request('DELETE', path`/v1/tool-servers/${id}`, { answer: noAnswer }),
    toolServerUrl: (id: string) => access.baseUrl + path`/mcp/${id}`,

    submitTask: (id: string, body: TaskRequest) =>
      request('PUT', path`/v1/tasks/${id}`, { answer: taskSchema, body }),
    task: (id: string, after = 0, signal?: AbortSignal) =>
      request('GET', path`/v1/tasks/${id}?after=${after}`, { answer: taskSchema, signal }),
    tasks: (filter: TaskFilter = {}, signal?: AbortSignal) =>
      request('GET', `/v1/tasks?${queryOf(filter)}`, { answer: taskListSchema, signal }),
    cancelTask: (id: string) => request('POST', path`/v1/tasks/${id}/cancel`, { answer: noAnswer }),
    removeTask: (id: string) => request('DELETE', path`/v1/tasks/${id}`, { answer: noAnswer }),

    schedules: async (signal?: AbortSignal) =>
      (await request('GET', '/v1/schedules', { answer: scheduleListSchema, signal })).schedules,
    saveSchedule: (jobId: string, body: ScheduleRequest) =>
      request('PUT', path`/v1/schedules/${jobId}`, { answer: scheduleSchema, body }),
    removeSchedule: (jobId: string) =>
      request('DELETE', path`/v1/schedules/${jobId}`, { answer: noAnswer }),
  };
}

export type CompanionClient = ReturnType<typeof createCompanionClient>;
