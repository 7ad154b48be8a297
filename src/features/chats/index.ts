export { chatMenuItems, deleteChat, shareTranscript } from './actions';
export { ChatsScreen } from './components/ChatsScreen';
export { chatsFeature } from './feature';
export { chatSchema, type Chat, type Participant } from './model/chat';
export { copyMessageInto, forkChat } from './model/fork';
export { chatTitle } from './model/title';
export { createChat, getChat, putChatWithHistory, removeChats, updateChat, useChat } from './store';
