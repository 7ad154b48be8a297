import type { JsonObject } from '../core';
import type { OutputPart, ThreadStatus, TranscriptEvent } from '../transcript';

interface TargetBase {
  /** Stable, and unique among the targets of one loop. It becomes a step's `targetId`. */
  id: string;
  name: string;
  description: string;
  /** It changes nothing, so a call that was cut short may be made again. */
  readOnly: boolean;
  needsApproval: boolean;
}

export interface ToolCallContext {
  signal: AbortSignal;
  /** Its time limit counts from here, if it had to connect first. */
  onConnected?(): void;
  onProgress(progress: { text?: string; fraction?: number }): void;
}

export interface ToolResult {
  output: OutputPart[];
  isError: boolean;
}

export interface ToolTarget extends TargetBase {
  kind: 'tool';
  /** Its tool server's readable name. */
  source: string;
  inputSchema: JsonObject;
  /** 60 s when absent. */
  timeLimitMs?: number;
  /** A tool's own error is a result. Losing it throws a Fault: `dropped` if it may have run. */
  call: (args: JsonObject, context: ToolCallContext) => Promise<ToolResult>;
}

/** Where a chat stands with one agent. `taskId` is set while the agent waits for an answer. */
export interface AgentContext {
  contextId?: string;
  taskId?: string;
}

export interface DelegationContext {
  signal: AbortSignal;
  onStatus(status: ThreadStatus): void;
  /** An event of one of the agent's messages. A key that is new opens a message. */
  onEvent(messageKey: string, event: TranscriptEvent): void;
}

export interface AgentReply extends AgentContext {
  state: 'completed' | 'input_required' | 'failed' | 'cancelled';
  /** What it returned, its question, or why it failed. */
  output: OutputPart[];
}

export interface AgentTarget extends TargetBase {
  kind: 'agent';
  skills: { name: string; description: string }[];
  /** Aborting the signal cancels the agent's task too. Failing to reach it throws a Fault. */
  send(request: AgentContext & { text: string }, context: DelegationContext): Promise<AgentReply>;
}

/** Something that the conductor can call. */
export type Target = ToolTarget | AgentTarget;
