import { join, posix } from 'node:path';

import type { McpEntry } from '../mcp-config';
import { slugOf } from '../slug';
import { descriptionOf, readAgentFile, readSkillFile } from './agent-file';
import { fileReader, readPlugin, readToolServers, type Plugin } from './plugin';
import { digestOf, Unreadable, type BundleFile, type Source } from './source';
import { grantTools } from './tool-grants';
import { parseVersion } from './versions';

interface Skill {
  name: string;
  description: string;
  /** Its SKILL.md, within the bundle. */
  path: string;
}

/** One agent of a bundle. It is stored as it is on install, with its variables still unfilled. */
export interface BundledAgent {
  name: string;
  description: string;
  version: string;
  /** Of all the bundle's files. */
  digest: string;
  instructions: string;
  modelHints: string[];
  skills: Skill[];
  toolServers: McpEntry[];
}

export interface CatalogEntry {
  id: string;
  /** Its agent file. */
  path: string;
  source: Source;
  agent: BundledAgent;
}

export interface Findings {
  entries: CatalogEntry[];
  skipped: Unreadable[];
}

const stemOf = (path: string) => posix.basename(path).replace(/(\.agent|\.chatmode)?\.md$/i, '');

/** Made of file names and not of titles, so that rewording an agent does not make it another. */
function idOf(group: string | undefined, path: string): string {
  const agent = slugOf(stemOf(path));
  return group && slugOf(group) !== agent ? `${slugOf(group)}-${agent}` : agent;
}

function agentOf(
  path: string,
  text: string,
  { plugin, digest, skills }: { plugin?: Plugin; digest: string; skills: Skill[] },
): BundledAgent {
  const file = readAgentFile(text);
  const declared = [...(plugin?.toolServers ?? []), ...readToolServers(file.mcpServers)];
  const servers = new Map(declared.map((server) => [server.name, server]));
  return {
    name: file.name || stemOf(path),
    description: descriptionOf(file.description ?? plugin?.description, file.instructions),
    version: parseVersion(plugin?.version ?? file.version, digest),
    digest,
    instructions: file.instructions,
    modelHints: file.model?.filter((hint) => hint !== 'inherit') ?? [],
    skills,
    toolServers: grantTools([...servers.values()], file, plugin?.name),
  };
}

/** An unreadable agent or skill is left out alone. A bad manifest or MCP file throws. */
export function readBundle(source: Source, files: BundleFile[]): Findings {
  const { folder, agentFile, collection } = source;
  const read = fileReader(folder, files);
  const skipped: Unreadable[] = [];
  const readEach = <Item>(paths: string[], itemOf: (path: string, text: string) => Item) =>
    paths.flatMap((path) => {
      try {
        return [read(path, (text) => itemOf(path, text))];
      } catch (error) {
        skipped.push(Unreadable.from(error, folder));
        return [];
      }
    });

  const plugin = agentFile ? undefined : readPlugin(folder, files);
  const agentPaths = plugin?.agentPaths ?? files.map(({ path }) => path);
  if (agentPaths.length === 0) throw new Unreadable(folder, 'It has no agent file in agents/.');

  const digest = digestOf(files);
  const skills = readEach(plugin?.skillPaths ?? [], (path, text) => {
    const { name, description } = readSkillFile(text);
    return { name: name || posix.basename(posix.dirname(path)), description, path };
  });
  const entries = readEach(agentPaths, (path, text) => ({
    id: idOf(plugin?.name ?? collection, path),
    path: join(folder, path),
    source,
    agent: agentOf(path, text, { plugin, digest, skills }),
  }));
  return { entries, skipped };
}
