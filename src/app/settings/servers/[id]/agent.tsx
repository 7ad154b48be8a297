export { AgentScreen as default } from '@/features/servers';
