export { ServersScreen as default } from '@/features/servers';
