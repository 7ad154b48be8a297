export { LicenceScreen as default } from '@/features/settings';
