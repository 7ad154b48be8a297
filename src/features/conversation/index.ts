export { ChatInstructionsScreen } from './components/ChatInstructionsScreen';
export { ChatScreen } from './components/ChatScreen';
export { KeepAwake } from './components/KeepAwake';
export { conversationFeature } from './feature';
export { getMessageCost } from './model/cost';
export { transcriptHost } from './model/transcript-host';
export { isTurnActive, runTurn, stopTurn, useIsTurnActive } from './model/turn/active-turns';
export { generateReply } from './model/turn/generate-reply';
