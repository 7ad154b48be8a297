export { CustomAgentScreen as default } from '@/features/servers';
