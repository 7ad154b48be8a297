import type { ComponentType } from 'react';

import type { Section } from '../model/sections';

const LISTS: Partial<Record<Section, ComponentType>> = {};

export function SectionList({ section }: { section: Section }) {
  const List = LISTS[section];
  return List ? <List /> : null;
}
