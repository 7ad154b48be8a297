import type { ToolTarget } from '@consort/engine/participants';

export interface ToolDirectory {
  /** The tool `<toolServerId>/<toolName>`, called in this process. */
  target(targetId: string): Promise<ToolTarget>;
}
