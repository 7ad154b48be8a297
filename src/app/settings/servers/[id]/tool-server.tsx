export { ToolServerScreen as default } from '@/features/servers';
