export { createMessage } from './create-message';
export { transcriptEventSchema, type TranscriptEvent } from './events';
export { applyEvent } from './fold';
export { mergeEvents, pushMerged } from './merge-events';
export { outputText, RESULT_LIMIT } from './output-text';
export {
  attachmentSchema,
  faultSchema,
  messageSchema,
  modelRefSchema,
  noteSnapshotSchema,
  usageSchema,
} from './records';
export type {
  Attachment,
  EndReason,
  Message,
  ModelRef,
  NoteSnapshot,
  OutputPart,
  ProviderState,
  Round,
  Shortening,
  Step,
  ThreadStatus,
  Usage,
} from './records';
export { answerOf, isCall, segmentsOf } from './segments';
export { addUsage, subtractUsage } from './usage';
