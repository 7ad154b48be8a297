import type { Agent } from '@consort/protocol';

import type { BundledAgent } from '../catalog';
import type { HostedAgent, RemoteAgent } from './directory';

export type CustomAgent = NonNullable<Agent['definition']>;
export type RemoteCard = Omit<RemoteAgent, 'kind' | 'id' | 'token'>;

export type AgentDefinition =
  | { type: 'bundle'; agent: BundledAgent }
  | { type: 'custom'; agent: CustomAgent }
  | { type: 'remote'; agent: RemoteCard };

/** A custom agent is edited in place, so it has only ever one version. */
const CUSTOM_VERSION = '1.0.0';

export function profileOf(id: string, { type, agent }: AgentDefinition): HostedAgent | RemoteAgent {
  if (type === 'remote') return { ...agent, kind: 'remote', id };
  const { name, description, instructions } = agent;
  const hosted = { kind: 'hosted', id, name, description, instructions } as const;
  if (type === 'custom') {
    const model = { exact: agent.model ?? null, hints: [] };
    return { ...hosted, version: CUSTOM_VERSION, skills: [], model };
  }
  return {
    ...hosted,
    version: agent.version,
    skills: agent.skills.map(({ path, ...skill }) => skill),
    model: { exact: null, hints: agent.modelHints },
  };
}
