import type { ComponentType } from 'react';
import { NotesScreen } from '@/features/notes';

import type { Section } from '../model/sections';

const LISTS: Partial<Record<Section, ComponentType>> = {
  notes: NotesScreen,
};

export function SectionList({ section }: { section: Section }) {
  const List = LISTS[section];
  return List ? <List /> : null;
}
