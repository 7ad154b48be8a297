export { eventsFromMetadata, eventsToMetadata } from './event-metadata';
export type {
  AgentContext,
  AgentReply,
  AgentTarget,
  DelegationContext,
  Target,
  ToolCallContext,
  ToolResult,
  ToolTarget,
} from './target';
export { toolDefinitionSchema, toolNeedsApproval, type ToolDefinition } from './tool-definition';
