export { chatMenuItems, deleteChat, shareTranscript } from './actions';
export { ArchivedChatsScreen } from './components/ArchivedChatsScreen';
export { ChatsScreen } from './components/ChatsScreen';
export { chatsFeature } from './feature';
export { chatSchema, MAX_TITLE_LENGTH, type Chat, type Participant } from './model/chat';
export { copyMessageInto, forkChat } from './model/fork';
export { chatTitle } from './model/title';
export { createChat, getChat, putChatWithHistory, removeChats, updateChat, useChat } from './store';
