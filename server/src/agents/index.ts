export type { AgentDirectory, HostedAgent, ModelWish, RemoteAgent } from './directory';
