export { AddKeyScreen as default } from '@/features/providers';
