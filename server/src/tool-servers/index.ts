export { ToolServerPool } from './pool';
export { toolServerRoutes } from './routes';
export type { ToolServerSpec } from './spec';
export { createToolServers, type ToolServers } from './tool-servers';
export type { ToolCall, Upstream } from './upstream';
