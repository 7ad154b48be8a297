export { createAgents } from './agents';
export { bundleReconciler } from './bundle-tools';
export type { AgentDirectory, HostedAgent, ModelWish, RemoteAgent } from './directory';
export { agentRoutes } from './routes';
