export const SECTIONS = ['chats', 'jobs', 'notes', 'settings'] as const;

export type Section = (typeof SECTIONS)[number];

/** Every path starts with the tab that it belongs to. */
export function sectionOf(pathname: string): Section {
  return SECTIONS.find((section) => pathname.split('/')[1] === section) ?? 'chats';
}
