export { PairScreen as default } from '@/features/servers';
