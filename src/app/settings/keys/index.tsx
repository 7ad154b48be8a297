export { KeysScreen as default } from '@/features/providers';
