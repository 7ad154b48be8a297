export { ChatScreen as default } from '@/features/conversation';
