import type { ToolTarget } from '@consort/engine/participants';
import type { ModelRef } from '@consort/engine/transcript';
import type { Agent } from '@consort/protocol';

export interface ModelWish {
  /** A custom agent's own choice. */
  exact: ModelRef | null;
  /** A bundle's nicknames or display names, such as "sonnet" or "GPT-4.1", best first. */
  hints: string[];
}

type AgentIdentity = Pick<Agent, 'id' | 'name' | 'description' | 'version' | 'skills'>;

export interface HostedAgent extends AgentIdentity {
  kind: 'hosted';
  instructions: string;
  model: ModelWish;
}

export interface RemoteAgent extends AgentIdentity {
  kind: 'remote';
  /** Its JSON-RPC endpoint, always on the origin that the user saved. */
  url: string;
  cardUrl: string;
  streaming: boolean;
  token?: string;
}

/** The installed agents, as those who run them see them. */
export interface AgentDirectory {
  /** Throws `not_found`. */
  get(id: string): Promise<HostedAgent | RemoteAgent>;
  describe(id: string): Promise<Agent>;
  /** A hosted agent's tools, with one that reads its skills if it has any. */
  targets(id: string): Promise<ToolTarget[]>;
  /** Shows it as busy on every replica until the returned function is called. */
  markBusy(id: string): () => void;
  /** Records how a call to a remote agent went: the error that it failed with, if any. */
  reportContact(id: string, error?: unknown): Promise<void>;
}
