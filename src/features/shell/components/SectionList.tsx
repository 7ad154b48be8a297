import type { ComponentType } from 'react';

import { ChatsScreen } from '@/features/chats';
import { NotesScreen } from '@/features/notes';

import type { Section } from '../model/sections';

const LISTS: Partial<Record<Section, ComponentType>> = {
  chats: ChatsScreen,
  notes: NotesScreen,
};

export function SectionList({ section }: { section: Section }) {
  const List = LISTS[section];
  return List ? <List /> : null;
}
