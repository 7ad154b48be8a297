export type { Journal, JournalEntry, Turn } from './turn';
