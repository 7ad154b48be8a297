import { existsSync, readFileSync } from 'node:fs';

import type { Home } from '../home';
import { readEntries, type LaunchResolver, type McpEntry } from '../mcp-config';
import { messageOf } from '../problems';
import { parseJsonc, textOf } from '../text-file';
import type { ToolServerSpec } from './spec';

/** Gives a function that reads the owner's `mcp.json` as it is now. */
export function ownerFileReader(home: Home, resolveLaunch: LaunchResolver): () => ToolServerSpec[] {
  let lastReadable: McpEntry[] = [];

  /** A slip made while editing is reported, and takes down nothing that was running. */
  function currentEntries(): McpEntry[] {
    try {
      const text = existsSync(home.mcpFile) ? textOf(readFileSync(home.mcpFile)) : '';
      return (lastReadable = readEntries(parseJsonc(text)));
    } catch (error) {
      const launch = { type: 'broken', problem: messageOf(error) } as const;
      return [...lastReadable, { name: 'mcp.json', launch }];
    }
  }

  return () =>
    currentEntries().map((entry) => ({
      ...entry,
      // The first slash in a target's id ends its tool server's.
      id: entry.name.replaceAll('/', '-'),
      origin: 'file',
      ...resolveLaunch(entry.launch, home),
    }));
}
