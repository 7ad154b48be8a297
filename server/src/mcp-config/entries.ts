import { Fault, isJsonObject, type Json, type JsonObject } from '@consort/engine/core';
import { z } from 'zod/v4';

import { messageOf, validate } from '../problems';

/** How to reach a tool server, or why that is not known. */
export type Launch =
  | {
      type: 'stdio';
      command: string;
      args: string[];
      env: Record<string, string>;
      cwd?: string;
      envFile?: string;
    }
  | { type: 'http' | 'sse'; url: string; headers: Record<string, string> }
  | { type: 'broken'; problem: string };

export interface ToolFilter {
  /** Every tool when absent. */
  allowed?: string[];
  withheld?: string[];
}

export function offers({ allowed, withheld }: ToolFilter, toolName: string): boolean {
  return (allowed?.includes(toolName) ?? true) && !withheld?.includes(toolName);
}

export interface McpEntry extends ToolFilter {
  name: string;
  launch: Launch;
}

const scalar = z.union([z.string(), z.number(), z.boolean()]).transform(String);
const scalars = z
  .record(z.string(), scalar.nullable())
  .transform((values) =>
    Object.fromEntries(
      Object.entries(values).filter((pair): pair is [string, string] => pair[1] !== null),
    ),
  );
const text = z.string().trim().nullish();

const entrySchema = z.object({
  type: z
    .string()
    .transform((type) =>
      type
        .trim()
        .toLowerCase()
        .replace(/^streamable[-_]?/, ''),
    )
    .pipe(z.enum(['stdio', 'local', 'remote', 'http', 'sse'], 'must be stdio, http or sse'))
    .nullish(),
  command: text,
  args: z.array(scalar).nullish(),
  env: scalars.nullish(),
  cwd: text,
  envFile: text,
  url: text,
  serverUrl: text,
  headers: scalars.nullish(),
  tools: z.array(z.string()).nullish(),
  disabledTools: z.array(z.string()).nullish(),
});

/** Cursor takes a whole command line, such as `npx -y some-server`, as the command. */
function wordsOf(command: string): string[] {
  if (!/^[\w.-]+\s/.test(command)) return [command];
  return [...command.matchAll(/(["'])(.*?)\1|\S+/g)].map(([word, , quoted]) => quoted ?? word);
}

function createLaunch(entry: z.infer<typeof entrySchema>): Launch {
  const url = entry.url ?? entry.serverUrl;
  const inferredType = entry.command || !url ? 'stdio' : 'http';
  // Files use `remote` both for an address and for a proxy command such as `mcp-remote`.
  const type = !entry.type || entry.type === 'remote' ? inferredType : entry.type;
  if (type === 'http' || type === 'sse') {
    if (!url) throw new Fault('invalid', 'It needs a "url".');
    return { type, url, headers: entry.headers ?? {} };
  }
  const [command, ...args] = wordsOf(entry.command ?? '');
  if (!command) throw new Fault('invalid', 'It needs a "command" or a "url".');
  return {
    type: 'stdio',
    command,
    args: [...args, ...(entry.args ?? [])],
    env: entry.env ?? {},
    ...(entry.cwd && { cwd: entry.cwd }),
    ...(entry.envFile && { envFile: entry.envFile }),
  };
}

function readEntry(name: string, value: Json): McpEntry {
  try {
    const entry = validate(entrySchema, value);
    return {
      name,
      launch: createLaunch(entry),
      ...(entry.tools && !entry.tools.includes('*') && { allowed: entry.tools }),
      ...(entry.disabledTools && { withheld: entry.disabledTools }),
    };
  } catch (error) {
    return { name, launch: { type: 'broken', problem: messageOf(error) } };
  }
}

function isSwitchedOff(entry: Json): boolean {
  if (!isJsonObject(entry)) return false;
  // Front matter is read with every value as text.
  const { disabled, enabled } = entry;
  return disabled === true || disabled === 'true' || enabled === false || enabled === 'false';
}

/** What editors keep beside their servers. */
const OTHER_SETTINGS = new Set(['$schema', 'inputs', 'preferences', 'globalShortcut']);

function requireServerMap(value: unknown): JsonObject {
  if (isJsonObject(value)) return value;
  throw new Fault('invalid', 'Its tool servers must be an object, with a key for each.');
}

function listServers(json: unknown): [name: string, entry: Json][] {
  const file = requireServerMap(json);
  // VS Code's settings.json nests them under `mcp`.
  if (isJsonObject(file.mcp) && file.mcp.servers) return listServers(file.mcp);
  if (!('mcpServers' in file || 'servers' in file)) {
    return Object.entries(file).filter(([name]) => !OTHER_SETTINGS.has(name));
  }
  const { servers, mcpServers } = file;
  return Object.entries({
    ...requireServerMap(servers ?? {}),
    ...requireServerMap(mcpServers ?? {}),
  });
}

/** The tool servers in a parsed MCP file. A broken entry is returned as such, and harms no other. */
export function readEntries(file: unknown): McpEntry[] {
  return listServers(file)
    .filter(([, entry]) => !isSwitchedOff(entry))
    .map(([name, entry]) => readEntry(name, entry));
}
