export { chatMenuItems, deleteChat, shareTranscript } from './actions';
export { chatsFeature } from './feature';
export type { Chat, Participant } from './model/chat';
export { forkChat } from './model/fork';
export { chatTitle } from './model/title';
export { createChat, getChat, putChatWithHistory, updateChat, useChat } from './store';
