import type { ToolTarget } from './target';
import { toolNeedsApproval, type ToolDefinition } from './tool-definition';

interface ToolAccess extends Pick<ToolTarget, 'id' | 'source' | 'call' | 'timeLimitMs'> {
  tool: ToolDefinition;
  /** The user allowed it beforehand: by Always allow, or by saving a job or agent that uses it. */
  approved?: boolean;
}

export function toolTarget({ tool, approved, ...access }: ToolAccess): ToolTarget {
  return {
    ...access,
    kind: 'tool',
    name: tool.name,
    description: tool.description,
    inputSchema: tool.inputSchema,
    readOnly: tool.annotations?.readOnlyHint === true,
    needsApproval: !approved && toolNeedsApproval(tool),
  };
}
