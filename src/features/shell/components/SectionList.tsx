import type { ComponentType } from 'react';

<<<<<<< Updated upstream
import { ChatsScreen } from '@/features/chats';
import { NotesScreen } from '@/features/notes';

import type { Section } from '../model/sections';

const LISTS: Partial<Record<Section, ComponentType>> = {
  chats: ChatsScreen,
  notes: NotesScreen,
};
=======
import { SettingsScreen } from '@/features/settings';

import type { Section } from '../model/sections';

const LISTS: Partial<Record<Section, ComponentType>> = { settings: SettingsScreen };
>>>>>>> Stashed changes

export function SectionList({ section }: { section: Section }) {
  const List = LISTS[section];
  return List ? <List /> : null;
}
