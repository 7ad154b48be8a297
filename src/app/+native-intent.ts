export { redirectSystemPath } from '@/features/servers';
