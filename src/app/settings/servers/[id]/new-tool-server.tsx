export { AddToolServerScreen as default } from '@/features/servers';
