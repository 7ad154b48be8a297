export { ChatInstructionsScreen as default } from '@/features/conversation';
