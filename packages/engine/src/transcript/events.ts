import { z } from 'zod/v4';

import {
  endReasonSchema,
  faultSchema,
  modelRefSchema,
  outputPartSchema,
  providerStateSchema,
  shorteningSchema,
  stepFailureSchema,
  stepSchema,
  threadStatusSchema,
  usageSchema,
} from './records';

const stepId = z.string();
const at = z.number();

const ownEventSchema = z.discriminatedUnion('type', [
  /** A round that starts again, after a crash, replaces its first try and all that followed. */
  z.object({
    type: z.literal('round-start'),
    round: z.number().int(),
    final: z.boolean().optional(),
    model: modelRefSchema.optional(),
    shortening: shorteningSchema.optional(),
  }),
  z.object({ type: z.literal('text'), text: z.string() }),
  /** More text for a reasoning step that has started. */
  z.object({ type: z.literal('reasoning'), stepId, text: z.string() }),
  z.object({
    type: z.literal('round-end'),
    state: providerStateSchema.optional(),
    usage: usageSchema.optional(),
  }),
  /** A step that starts again replaces its first try. */
  z.object({ type: z.literal('step-start'), step: stepSchema }),
  z.object({ type: z.literal('step-approved'), stepId, at }),
  z.object({
    type: z.literal('step-progress'),
    stepId,
    text: z.string().optional(),
    fraction: z.number().optional(),
  }),
  /** The step is `ok` unless it has a failure. Without `output` it keeps what it has. */
  z.object({
    type: z.literal('step-end'),
    stepId,
    output: z.array(outputPartSchema).optional(),
    failure: stepFailureSchema.optional(),
    fault: faultSchema.optional(),
    at,
  }),
  z.object({ type: z.literal('thread-status'), stepId, status: threadStatusSchema }),
  /** Opens a message of the agent's in a delegation's sub-thread. */
  z.object({ type: z.literal('thread-message'), stepId, messageId: z.string(), at }),
  /** Ends the message, and with it every step and sub-thread that is still open. */
  z.object({
    type: z.literal('end'),
    reason: endReasonSchema,
    fault: faultSchema.optional(),
    refusal: z.string().optional(),
    at,
  }),
]);

/** An event of a message inside a sub-thread. */
interface ThreadEvent {
  type: 'thread-event';
  stepId: string;
  messageId: string;
  event: TranscriptEvent;
}

/** One change to a reply. `applyEvent` folds these into a message. */
export type TranscriptEvent = z.infer<typeof ownEventSchema> | ThreadEvent;

export const transcriptEventSchema: z.ZodType<TranscriptEvent> = z
  .union([
    ownEventSchema,
    z.object({
      type: z.literal('thread-event'),
      stepId,
      messageId: z.string(),
      event: z.lazy(() => transcriptEventSchema),
    }),
  ])
  .meta({ id: 'TranscriptEvent' });
