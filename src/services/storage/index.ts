export { defineCollection } from './collection';
export { retryWrites, saved } from './database';
export {
  countUnreadableRecords,
  declaredCollections,
  declaredRecords,
  type Collection,
  type Document,
  type Records,
} from './declarations';
export { defineDocument } from './document';
export { useStorageHealth } from './health';
export { isUnreadable, parseRecord, type Identified } from './lines';
export { itemsOf, lineOf, lineSchema, mapLine, type Line } from './messages/branches';
export { addVersion, appendMessages, removeMessages, showVersion } from './messages/edits';
export { endIfStreaming, saveMessage, streamMessage } from './messages/live-replies';
export type { TranscriptView } from './messages/open-transcript';
export { scanTranscripts } from './messages/scan';
export { useIsStreaming } from './messages/unsettled';
export { loadOlderMessages, useTranscript } from './messages/use-transcript';
export { mergeTranscript, readMessages, readTranscript } from './messages/whole-transcripts';
export { findOrphanedTranscripts, releaseFiles } from './sweep';
