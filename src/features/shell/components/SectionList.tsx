import type { ComponentType } from 'react';

import { ChatsScreen } from '@/features/chats';
import { JobsScreen } from '@/features/jobs';
import { NotesScreen } from '@/features/notes';
import { SettingsScreen } from '@/features/settings';

import type { Section } from '../model/sections';

const LISTS: Record<Section, ComponentType> = {
  chats: ChatsScreen,
  jobs: JobsScreen,
  notes: NotesScreen,
  settings: SettingsScreen,
};

export function SectionList({ section }: { section: Section }) {
  const List = LISTS[section];
  return <List />;
}
