import type { Href } from 'expo-router';

export const SERVER_TABS = ['catalog', 'installed', 'tools', 'schedules'] as const;

type ServerPage =
  'edit' | 'agent' | 'custom-agent' | 'new-a2a-agent' | 'tool-server' | 'new-tool-server';

export const serverHref = (id: string): Href => ({
  pathname: '/settings/servers/[id]',
  params: { id },
});

/** `item` is an agent's or a tool server's id on the server. */
export const serverPageHref = (id: string, page: ServerPage, item?: string): Href => ({
  pathname: `/settings/servers/[id]/${page}`,
  params: { id, ...(item && { item }) },
});
