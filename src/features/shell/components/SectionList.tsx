import type { ComponentType } from 'react';

import type { Section } from '../model/sections';

/** Functions, so that a tab's code is not evaluated until the tab is opened. */
const LISTS: Partial<Record<Section, ComponentType>> = {};

export function SectionList({ section }: { section: Section }) {
  const List = LISTS[section];
  return List ? <List /> : null;
}
