export { AddA2aAgentScreen as default } from '@/features/servers';
