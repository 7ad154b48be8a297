import { offers, type McpEntry } from '../mcp-config';

/** The usual tools of Claude Code and VS Code. A bundle's own of such a name needs its server's. */
const EDITOR_TOOLS = new Set(
  `Agent AskUserQuestion Bash Edit Glob Grep LS MultiEdit NotebookEdit NotebookRead Read Skill Task
  TodoWrite WebFetch WebSearch Write agent changes codebase edit execute githubRepo problems read
  runCommands search shell todo usages vscode web`.split(/\s+/),
);

const EVERY_TOOL = '*';

/** The tool of this server that an item of a `tools` list stands for, if it stands for one. */
function toolNamed(item: string, server: string, plugin: string | undefined): string | undefined {
  const forms = [
    [server, '/'],
    [`mcp__${server}`, '__'],
    [`mcp__plugin_${plugin}_${server}`, '__'],
  ] as const;
  for (const [prefix, separator] of forms) {
    if (item === prefix) return EVERY_TOOL;
    if (item.startsWith(prefix + separator)) return item.slice((prefix + separator).length);
  }
  const isBareName = /^(?!mcp__)[\w.-]+$/.test(item) && !EDITOR_TOOLS.has(item);
  return isBareName || item === EVERY_TOOL ? item : undefined;
}

interface Lists {
  tools?: string[];
  disallowedTools?: string[];
}

/** A bundle's tool servers, narrowed by an agent's lists. One left with no tools is left out. */
export function grantTools(servers: McpEntry[], lists: Lists, plugin?: string): McpEntry[] {
  return servers.flatMap((server) => {
    const named = (items: string[]) =>
      items.flatMap((item) => toolNamed(item, server.name, plugin) ?? []);
    const asked = named(lists.tools ?? [EVERY_TOOL]);
    const withheld = [...(server.withheld ?? []), ...named(lists.disallowedTools ?? [])];
    const allowed = (asked.includes(EVERY_TOOL) ? server.allowed : asked)?.filter((tool) =>
      offers({ allowed: server.allowed, withheld }, tool),
    );
    if (allowed?.length === 0 || withheld.includes(EVERY_TOOL)) return [];
    return { ...server, allowed, withheld };
  });
}
