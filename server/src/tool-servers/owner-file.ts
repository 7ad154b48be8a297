import { readFileSync, statSync } from 'node:fs';

import type { Home } from '../home';
import { readEntries, type LaunchResolver, type McpEntry } from '../mcp-config';
import { messageOf } from '../problems';
import { parseJsonc, textOf } from '../text-file';
import type { ToolServerSpec } from './spec';

/** Editors truncate a file before they write it, so a newly empty file may be in mid-save. */
const SAVE_WINDOW_MS = 2000;

/** Returns a function that reads the current content of the owner's `mcp.json`. */
export function createOwnerFileReader(
  home: Home,
  resolveLaunch: LaunchResolver,
): () => ToolServerSpec[] {
  let lastValidEntries: McpEntry[] = [];

  /** A parse error is reported as an extra entry, and the last valid entries keep running. */
  function readCurrentEntries(): McpEntry[] {
    try {
      const stats = statSync(home.mcpFile, { throwIfNoEntry: false });
      if (stats?.size === 0 && Date.now() - stats.mtimeMs < SAVE_WINDOW_MS) return lastValidEntries;
      const text = stats ? textOf(readFileSync(home.mcpFile)) : '';
      return (lastValidEntries = readEntries(parseJsonc(text)));
    } catch (error) {
      const launch = { type: 'broken', problem: messageOf(error) } as const;
      return [...lastValidEntries, { name: 'mcp.json', launch }];
    }
  }

  return () =>
    readCurrentEntries().map((entry) => ({
      ...entry,
      // The first slash in a target's id ends its tool server's.
      id: entry.name.replaceAll('/', '-'),
      origin: 'file',
      // Not the home root: a file server started on `.` would expose secret.key and secrets.env.
      ...resolveLaunch(entry.launch, { ...home, defaultCwd: home.files }),
    }));
}
