import { modelRefSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { skillSchema } from './catalog';
import { idSchema, urlSchema } from './limits';

export const customAgentSchema = z.object({
  name: z.string().trim().min(1).max(80),
  description: z.string().trim().min(1).max(1000),
  instructions: z.string().trim().min(1).max(100_000),
  /** The server's default when null or absent. */
  model: modelRefSchema.nullish(),
  /** Each is `<toolServerId>/<toolName>`. */
  tools: z.array(idSchema).max(128).optional(),
});

const remoteAgentSchema = z.object({ url: urlSchema, token: z.string().optional() });

export const agentSchema = z.object({
  id: z.string(),
  /** Null for an agent that was not installed from the catalog. */
  bundleId: z.string().nullable(),
  name: z.string(),
  description: z.string(),
  /** A `custom` agent runs on this server; an `a2a` agent runs elsewhere and is relayed. */
  kind: z.enum(['a2a', 'custom']),
  version: z.string(),
  latestVersion: z.string(),
  /** `latestVersion` is greater, or the bundle has no version and has changed. */
  updateAvailable: z.boolean(),
  status: z.enum(['installing', 'online', 'busy', 'offline', 'error', 'updating']),
  statusReason: z.string().nullable(),
  /** Its public A2A address. The app builds its own from the address that it saved. */
  endpoint: z.string(),
  /** Where a relayed agent really runs. */
  remoteHost: z.string().nullable(),
  skills: z.array(skillSchema),
  /** It holds a tool that may not run unasked. */
  needsApproval: z.boolean(),
  /** It runs here and all of its tools are read-only. */
  readOnly: z.boolean(),
  /** What the user wrote, for an agent that they can edit. */
  definition: customAgentSchema.nullable(),
});

export const agentListSchema = z.object({ agents: z.array(agentSchema) });

export const newAgentSchema = z.union([
  z.object({ bundleId: idSchema }),
  remoteAgentSchema,
  customAgentSchema,
]);

/** A custom agent's fields, or a remote agent's new token. */
export const agentChangeSchema = customAgentSchema
  .partial()
  .extend({ token: z.string().optional() });

export type Agent = z.infer<typeof agentSchema>;
export type NewAgent = z.infer<typeof newAgentSchema>;
export type AgentChange = z.infer<typeof agentChangeSchema>;
