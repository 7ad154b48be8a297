import type { Json, JsonObject } from '@consort/engine/core';
import type { Agent } from '@consort/protocol';

/** A tool call that an agent reports as its own. */
export interface OwnStep {
  name: string;
  source?: string;
  /** The task's live status from this step on. */
  status?: string;
  input: JsonObject;
  /** The step shows as running until a promise settles. */
  output: string | Promise<string>;
}

export interface Delegation {
  agentId: string;
  text: string;
  contextId: string;
  taskId: string;
  cancelled: boolean;
}

interface AgentTurn extends Pick<Delegation, 'text' | 'contextId' | 'taskId'> {
  /** The message continues a task that had asked a question. */
  isAnswer: boolean;
  signal: AbortSignal;
  /** A message in a status update, as any A2A agent sends while it works. */
  status: (text: string) => void;
  /** Streams a part of the answer. */
  say: (text: string) => void;
  step: (step: OwnStep) => Promise<void>;
}

export interface AgentResult {
  text?: string;
  data?: Json;
  files?: { name: string; mediaType: string; base64?: string; uri?: string }[];
  question?: string;
  failure?: string;
}

export type AgentHandler = (
  turn: AgentTurn,
) => string | AgentResult | Promise<string | AgentResult>;

export interface AgentScript extends Partial<Agent> {
  id: string;
  streaming?: boolean;
  /** Repeats what it was asked when absent. */
  handler?: AgentHandler;
}
