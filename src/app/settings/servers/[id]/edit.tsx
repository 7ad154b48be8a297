export { EditServerScreen as default } from '@/features/servers';
