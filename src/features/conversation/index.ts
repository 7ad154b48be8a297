export { ChatInstructionsScreen } from './components/ChatInstructionsScreen';
export { ChatScreen } from './components/ChatScreen';
export { KeepAwake } from './components/KeepAwake';
export { conversationFeature } from './feature';
export { useTranscriptHost } from './hooks/use-transcript-host';
export { generateReply } from './model/turn/generate-reply';
