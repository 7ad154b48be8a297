export { connectA2a } from './a2a/connect';
export { eventsFromMetadata, eventsToMetadata } from './a2a/event-metadata';
export { contact, endpointFetch, faultIn } from './endpoint';
export { connectMcp, type McpConnection } from './mcp/connect';
export { toolDefinitionOf, toolResultOf } from './mcp/convert';
export type {
  AgentContext,
  AgentReply,
  AgentTarget,
  DelegationContext,
  Target,
  ToolResult,
  ToolTarget,
} from './target';
export { toolDefinitionSchema, toolNeedsApproval, type ToolDefinition } from './tool-definition';
export { toolTarget } from './tool-target';
