export { ArchivedChatsScreen as default } from '@/features/chats';
