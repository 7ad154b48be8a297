import { toolDefinitionSchema } from '@consort/engine/participants';
import { z } from 'zod/v4';

import { urlSchema } from './limits';

export const toolServerSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The owner's `mcp.json`, an installed bundle, or this API, which can delete only its own. */
  origin: z.enum(['file', 'bundle', 'api']),
  /** Where an HTTP tool server really runs. */
  remoteHost: z.string().nullable(),
  status: z.enum(['starting', 'online', 'error']),
  statusReason: z.string().nullable(),
  tools: z.array(toolDefinitionSchema),
});

export const toolServerListSchema = z.object({ toolServers: z.array(toolServerSchema) });

export const newToolServerSchema = z.strictObject({
  name: z.string().trim().min(1).max(80),
  url: urlSchema,
  token: z.string().optional(),
});

export type ToolServer = z.infer<typeof toolServerSchema>;
export type NewToolServer = z.infer<typeof newToolServerSchema>;
