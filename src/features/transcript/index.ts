export { AttachmentPreview } from './components/files/AttachmentPreview';
export { Markdown } from './components/markdown/Markdown';
export { Divider } from './components/message/Divider';
export { NoteChip } from './components/message/NoteChip';
export { ThreadList, type ThreadHandle } from './components/thread/ThreadList';
export type { ApprovalAnswer, TranscriptHost } from './hooks/use-host';
