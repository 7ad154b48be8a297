export { TabScreen as default } from '@/features/shell';
