import { backupFeature } from '@/features/backup';
import { chatsFeature } from '@/features/chats';
import { conversationFeature } from '@/features/conversation';
import { foldersFeature } from '@/features/folders';
import { jobsFeature } from '@/features/jobs';
import { notesFeature } from '@/features/notes';
import { providersFeature } from '@/features/providers';
import { serversFeature } from '@/features/servers';
import { usageFeature } from '@/features/usage';
import type { Feature } from '@/services/lifecycle';
import { preferencesFeature } from '@/stores/preferences';

/** Everything that has records to load or work to settle at launch. */
export const FEATURES: Feature[] = [
  preferencesFeature,
  providersFeature,
  serversFeature,
  foldersFeature,
  notesFeature,
  usageFeature,
  chatsFeature,
  conversationFeature,
  jobsFeature,
  backupFeature,
];
