import { existsSync, readdirSync, readFileSync, statSync, type Dirent } from 'node:fs';
import { basename, join } from 'node:path';

import { introducesAgent } from './agent-file';
import { MANIFESTS, mayBeAgentFile, MCP_FILES } from './plugin';
import { refuseLinkOut, Unreadable, type Source } from './source';

/** Where a cloned repository keeps what is neither a plugin nor an agent. */
const OTHER_CONTENT = new Set(['node_modules', 'skills', 'commands', 'hooks', 'docs', 'workflows']);
/** Repositories keep agent files in `.claude/agents` and `.github/agents`. */
const HIDDEN = /^(\.(?!(claude|github)$)|__MACOSX$)/;
const REPOSITORY_MARKERS = ['.git', '.github'];
const ARCHIVE = /\.(zip|tar|tgz|gz|mcpb|dxt)$/i;
const RENAMED_BY_EDITOR = /\.md\.txt$/i;

function isPlugin(folder: string): boolean {
  const has = (path: string) => existsSync(join(folder, path));
  if (MANIFESTS.some(has)) return true;
  // The manifest is optional. A repository of many plugins can have these folders too.
  return has('agents') && [...MCP_FILES, 'skills'].some(has) && !has('plugins');
}

/** A cloned repository can itself be named `agents`, and its root has documents too. */
function isAgentDirectory(directory: string): boolean {
  return (
    basename(directory) === 'agents' &&
    !REPOSITORY_MARKERS.some((name) => existsSync(join(directory, name)))
  );
}

function isAgentAmongDocuments(directory: string, name: string): boolean {
  return (
    /\.(agent|chatmode)\.md$/i.test(name) ||
    isAgentDirectory(directory) ||
    introducesAgent(readFileSync(join(directory, name), 'utf8'))
  );
}

/** The plugins and lone agent files in a catalog folder, also inside whole cloned repositories. */
export function* discover(root: string): Generator<Source | Unreadable> {
  function* inspect(folder: string, entry: Dirent, collection?: string) {
    const { name } = entry;
    const path = join(folder, name);
    if (entry.isSymbolicLink()) {
      refuseLinkOut(path, root);
      // What it leads to is in the catalog, and so is found under its own name.
    } else if (entry.isDirectory()) {
      if (isPlugin(path)) yield { folder: path };
      else if (!collection || !OTHER_CONTENT.has(name)) yield* search(path, collection ?? name);
    } else if (!collection && ARCHIVE.test(name)) {
      yield new Unreadable(path, 'It is an archive. Unpack it.');
    } else if (RENAMED_BY_EDITOR.test(name)) {
      yield new Unreadable(path, 'Its name must end in .md.');
    } else if (entry.isFile() && mayBeAgentFile(name)) {
      if (!collection || isAgentAmongDocuments(folder, name)) {
        yield { folder, agentFile: name, collection };
      }
    }
  }

  function* search(folder: string, collection?: string): Generator<Source | Unreadable> {
    for (const entry of readdirSync(folder, { withFileTypes: true })) {
      try {
        if (!HIDDEN.test(entry.name)) yield* inspect(folder, entry, collection);
      } catch (error) {
        yield Unreadable.from(error, join(folder, entry.name));
      }
    }
  }

  if (statSync(root, { throwIfNoEntry: false })?.isDirectory()) yield* search(root);
}
