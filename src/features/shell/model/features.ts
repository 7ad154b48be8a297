import { chatsFeature } from '@/features/chats';
import type { Feature } from '@/services/lifecycle';
import { preferencesFeature } from '@/stores/preferences';

/** Everything that has records to load or work to settle at launch. */
export const FEATURES: Feature[] = [preferencesFeature, chatsFeature];
