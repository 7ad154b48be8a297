import type { ToolServer } from '@consort/protocol';

import type { ResolvedLaunch, ToolFilter } from '../mcp-config';

/** All that decides what a tool server is. When any of it changes, the server is replaced. */
export type ToolServerSpec = Pick<ToolServer, 'id' | 'name' | 'origin'> &
  ResolvedLaunch &
  ToolFilter;
