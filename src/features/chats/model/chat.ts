import { modelRefSchema, usageSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { effortSchema } from '@/stores/preferences';

export const MAX_TITLE_LENGTH = 200;

const participantSchema = z.object({
  kind: z.enum(['agent', 'toolServer']),
  serverId: z.string(),
  /** Its id on that server. */
  id: z.string(),
  /** The names of a tool server's tools that are switched off in this chat. */
  disabledTools: z.array(z.string()).optional(),
});

export const chatSchema = z.object({
  id: z.string().min(1),
  /** Empty until the first message names the chat. */
  title: z.string(),
  /** Null until one is chosen, as in an imported chat. */
  model: modelRefSchema.nullable(),
  participants: z.array(participantSchema),
  /** Where the chat stands with each agent, by its target id. */
  agentContexts: z.record(
    z.string(),
    z.object({ contextId: z.string().optional(), taskId: z.string().optional() }),
  ),
  instructions: z.string(),
  effort: effortSchema,
  pinned: z.boolean(),
  archived: z.boolean(),
  snippet: z.string(),
  /** All that was spent in this chat, on versions that are no longer shown too. */
  usage: usageSchema.optional(),
  /** The files attached to its messages, which its forks share. */
  fileIds: z.array(z.string()),
  /** `messageId` is this chat's copy of the last message that was taken over. */
  forkedFrom: z.object({ chatId: z.string(), title: z.string(), messageId: z.string() }).optional(),
  importedFrom: z
    .object({ source: z.enum(['chatgpt', 'claude']), modelLabel: z.string().optional() })
    .optional(),
  createdAt: z.number(),
  /** When a message was last added or ended. Renaming or pinning does not move a chat. */
  updatedAt: z.number(),
});

export type Chat = z.infer<typeof chatSchema>;
export type Participant = z.infer<typeof participantSchema>;

export function blankChat(id: string, now: number): Chat {
  return {
    id,
    title: '',
    model: null,
    participants: [],
    agentContexts: {},
    instructions: '',
    effort: null,
    pinned: false,
    archived: false,
    snippet: '',
    fileIds: [],
    createdAt: now,
    updatedAt: now,
  };
}
