export type {
  AgentContext,
  AgentReply,
  AgentTarget,
  DelegationContext,
  Target,
  ToolCallContext,
  ToolTarget,
} from './target';
export { toolDefinitionSchema, toolNeedsApproval, type ToolDefinition } from './tool-definition';
