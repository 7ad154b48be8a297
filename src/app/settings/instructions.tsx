export { InstructionsScreen as default } from '@/features/settings';
