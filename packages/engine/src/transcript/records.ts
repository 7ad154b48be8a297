import { z } from 'zod/v4';

import { FAULT_CODES, jsonSchema } from '../core';

/** Every time in a record is in milliseconds since the Unix epoch. */
const time = z.number();

export const faultSchema = z.object({
  code: z.enum(FAULT_CODES),
  detail: z.string().optional(),
  retryAfterMs: z.number().optional(),
});

/** `provider` is a built-in id, `custom:<endpoint id>` on a phone, or `custom` on a server. */
export const modelRefSchema = z.object({ provider: z.string().min(1), modelId: z.string().min(1) });

/** `input` includes `cachedInput` and `cacheWrite`; `output` includes `reasoning`. */
export const usageSchema = z.object({
  input: z.number(),
  output: z.number(),
  cachedInput: z.number(),
  cacheWrite: z.number().optional(),
  reasoning: z.number(),
  /** Only where the provider reported it. */
  costUsd: z.number().optional(),
});

/** Signatures and encrypted reasoning, replayed only to the provider that made them. */
export const providerStateSchema = modelRefSchema.extend({ data: jsonSchema });

export const outputPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('data'), data: jsonSchema }),
  z.object({
    type: z.literal('file'),
    name: z.string().optional(),
    mediaType: z.string(),
    base64: z.string().optional(),
    /** Never fetched unless the user asks. */
    uri: z.string().optional(),
  }),
]);

/** A note as it was when the message was sent. */
export const noteSnapshotSchema = z.object({ id: z.string(), title: z.string(), body: z.string() });

export const attachmentSchema = z.object({
  /** Null when the bytes were never available, as in some imported chats. */
  fileId: z
    .string()
    .regex(/^[\w-]+$/)
    .nullable(),
  name: z.string(),
  mediaType: z.string(),
  size: z.number(),
});

export const stepFailureSchema = z.enum([
  'error',
  'timeout',
  'stopped',
  'denied',
  'interrupted',
  'outcome_unknown',
]);

const threadStateSchema = z.enum([
  'submitted',
  'working',
  'input_required',
  'completed',
  'failed',
  'cancelled',
]);

export const endReasonSchema = z.enum([
  'answered',
  'output_limit',
  'round_limit',
  'refused',
  'stopped',
  'interrupted',
  'error',
]);

/** What an agent last said of its task. */
export const threadStatusSchema = z.object({
  state: threadStateSchema,
  statusText: z.string().optional(),
  contextId: z.string().optional(),
  taskId: z.string().optional(),
});

const stepFields = z.object({
  id: z.string(),
  /** The message that holds it. */
  ownerId: z.string(),
  seq: z.number().int(),
  round: z.number().int(),
  /** A call holds its own result. `tool_result` is a result whose call is not known (imports). */
  type: z.enum(['reasoning', 'tool_call', 'tool_result', 'delegate']),
  /** Null for reasoning and for a call to a function that was never declared. */
  targetId: z.string().nullable(),
  /** The tool's or agent's readable name, and its tool server's. */
  name: z.string().optional(),
  source: z.string().optional(),
  /** The call as the model made it. Steps without them are never sent to a model. */
  callId: z.string().optional(),
  functionName: z.string().optional(),
  /** The target declared that it changes nothing, so the call is safe to make again. */
  readOnly: z.boolean().optional(),
  /** A call's arguments. A delegation's are `{ message }`. */
  input: jsonSchema,
  /** The whole result, the error of a failed call, or the text of reasoning. */
  output: z.array(outputPartSchema).nullable(),
  status: z.enum(['running', 'ok', 'failed']),
  failure: stepFailureSchema.optional(),
  /** Why the call's server or agent could not be reached. A tool that is only slow has none. */
  fault: faultSchema.optional(),
  /** Running, but not started: the user has yet to allow it. */
  awaitingApproval: z.boolean().optional(),
  progress: z.object({ text: z.string().optional(), fraction: z.number().optional() }).optional(),
  startedAt: time,
  endedAt: time.nullable(),
});

/** One model call. Its text is `content.slice(textStart, textEnd)` of its message. */
const roundSchema = z.object({
  textStart: z.number().int(),
  /** Null while the round is open. */
  textEnd: z.number().int().nullable(),
  /** It was the last that the reply was allowed, so it could call nothing. */
  final: z.boolean().optional(),
  state: providerStateSchema.optional(),
  usage: usageSchema.optional(),
});

/** How the history was cut to fit the model's context for this reply. */
export const shorteningSchema = z.object({
  resultsShortened: z.number().int(),
  messagesLeftOut: z.number().int(),
});

const messageFields = z.object({
  id: z.string(),
  /** A chat or a run. */
  ownerId: z.string(),
  /** The delegation whose sub-thread holds it. */
  parentStepId: z.string().nullable(),
  role: z.enum(['user', 'assistant', 'agent']),
  agentId: z.string().nullable(),
  /** The text of all rounds, in order. */
  content: z.string(),
  notes: z.array(noteSnapshotSchema),
  attachments: z.array(attachmentSchema),
  status: z.enum(['streaming', 'done', 'error', 'cancelled']),
  endReason: endReasonSchema.optional(),
  fault: faultSchema.optional(),
  /** The provider's wording when it declined to answer. */
  refusal: z.string().optional(),
  model: modelRefSchema.optional(),
  /** The sum over its rounds. */
  usage: usageSchema.optional(),
  shortening: shorteningSchema.optional(),
  rounds: z.array(roundSchema),
  createdAt: time,
  endedAt: time.optional(),
});

export type ModelRef = z.infer<typeof modelRefSchema>;
export type Usage = z.infer<typeof usageSchema>;
export type ProviderState = z.infer<typeof providerStateSchema>;
export type OutputPart = z.infer<typeof outputPartSchema>;
export type NoteSnapshot = z.infer<typeof noteSnapshotSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type StepFailure = z.infer<typeof stepFailureSchema>;
export type ThreadStatus = z.infer<typeof threadStatusSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
export type Round = z.infer<typeof roundSchema>;
export type Shortening = z.infer<typeof shorteningSchema>;

export interface Thread extends ThreadStatus {
  messages: Message[];
}

export interface Step extends z.infer<typeof stepFields> {
  /** A delegation's sub-thread. */
  thread?: Thread;
}

export interface Message extends z.infer<typeof messageFields> {
  steps: Step[];
}

export const stepSchema: z.ZodType<Step> = stepFields
  .extend({
    thread: threadStatusSchema
      .extend({ messages: z.lazy(() => z.array(messageSchema)) })
      .optional(),
  })
  .meta({ id: 'Step' });

export const messageSchema: z.ZodType<Message> = messageFields
  .extend({ steps: z.array(stepSchema) })
  .meta({ id: 'Message' });
