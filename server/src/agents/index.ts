export { createAgents } from './agents';
export { bundleReconciler } from './bundle-tools';
export type { AgentDirectory, HostedAgent, ModelWish, RemoteAgent } from './directory';
export { agentRoutes } from './routes';
export { agents as agentTable } from './tables';
