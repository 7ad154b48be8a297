export { RunScreen as default } from '@/features/jobs';
