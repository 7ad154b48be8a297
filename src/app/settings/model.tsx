export { ModelSettingsScreen as default } from '@/features/providers';
