import { basename, dirname, join, posix } from 'node:path';

import { isJsonObject } from '@consort/engine/core';
import { findNodeAtLocation, parseTree } from 'jsonc-parser';
import { z } from 'zod/v4';

import { readEntries, type McpEntry } from '../mcp-config';
import { validate } from '../problems';
import { parseJsonc, textOf } from '../text-file';
import { Unreadable, type BundleFile } from './source';

export const MANIFESTS = ['plugin.json', '.claude-plugin/plugin.json'];
export const MCP_FILES = ['mcp.json', '.mcp.json'];

const NOT_AN_AGENT =
  /^(readme|license|changelog|contributing|skill)\.|\.(instructions|prompt)\.md$/i;

export function mayBeAgentFile(name: string): boolean {
  return /\.md$/i.test(name) && !NOT_AN_AGENT.test(name);
}

const innerPath = z
  .string()
  .transform((path) => posix.normalize(path.replace(/^\$\{\w*PLUGIN_ROOT\}/, '.')))
  .refine((path) => !/^(\.\.(\/|$)|\/)/.test(path), 'leaves the bundle’s folder');

const oneOrMany = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => [value ?? []].flat(), z.array(item)).default([]);

const manifestSchema = z.object({
  name: z.string().trim().nullish(),
  description: z.string().trim().nullish(),
  agents: oneOrMany(innerPath),
  mcpServers: oneOrMany(z.union([innerPath, z.record(z.string(), z.unknown())])),
});

/** The version as it is written, since JSON would read an unquoted 1.10 as 1.1. */
function readVersionText(json: string): string | undefined {
  const root = parseTree(json);
  const node = root && findNodeAtLocation(root, ['version']);
  if (node?.type === 'number') return json.slice(node.offset, node.offset + node.length);
  return node?.type === 'string' ? String(node.value) : undefined;
}

/** In a bundle one broken entry spoils the whole, since its agent would lack what it relies on. */
export function readToolServers(declared: unknown): McpEntry[] {
  // Claude Code's agent files have a list, in which a bare name refers to a server defined elsewhere.
  const parts = Array.isArray(declared) ? declared.filter(isJsonObject) : [declared ?? {}];
  const entries = parts.flatMap(readEntries);
  for (const { name, launch } of entries) {
    if (launch.type === 'broken') throw new Error(`Tool server ${name}: ${launch.problem}`);
  }
  return entries;
}

/** Gives a function that reads one of the files, and blames that file for whatever goes wrong. */
export function fileReader(folder: string, files: BundleFile[]) {
  const contents = new Map(files.map(({ path, content }) => [path, content]));
  return <Value>(path: string, read: (text: string) => Value): Value => {
    try {
      const content = contents.get(path);
      if (!content) throw new Error('The manifest names this file, but it is missing.');
      return read(textOf(content));
    } catch (error) {
      throw Unreadable.from(error, join(folder, path));
    }
  };
}

/** Every repository has its own `.claude` or `.github`, so those take the repository's name. */
function getDefaultName(directory: string): string {
  return basename(basename(directory).startsWith('.') ? dirname(directory) : directory);
}

/** What a plugin folder gives to each of its agents, and where those are. */
export function readPlugin(folder: string, files: BundleFile[]) {
  const read = fileReader(folder, files);
  const paths = files.map(({ path }) => path);
  const isPresent = (path: string) => paths.includes(path);
  const readManifest = (json: string) => ({
    ...validate(manifestSchema, parseJsonc(json)),
    version: readVersionText(json),
  });
  const manifestPath = MANIFESTS.find(isPresent);
  const manifest = manifestPath ? read(manifestPath, readManifest) : readManifest('{}');

  const agentsAt = (place: string) =>
    place.endsWith('.md')
      ? [place]
      : paths.filter(
          (path) => !posix.relative(place, path).startsWith('..') && mayBeAgentFile(basename(path)),
        );
  return {
    name: manifest.name || getDefaultName(folder),
    description: manifest.description || undefined,
    version: manifest.version,
    agentPaths: [...new Set(['agents', ...manifest.agents].flatMap(agentsAt))],
    skillPaths: paths.filter((path) => /^(?!.*node_modules\/).+\/SKILL\.md$/i.test(path)),
    toolServers: [...MCP_FILES.filter(isPresent), ...manifest.mcpServers].flatMap((declared) =>
      typeof declared === 'string'
        ? read(declared, (json) => readToolServers(parseJsonc(json)))
        : readToolServers(declared),
    ),
  };
}

export type Plugin = ReturnType<typeof readPlugin>;
