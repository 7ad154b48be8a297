import type { AgentDirectory } from './agents';
import type { Database } from './database';
import type { ToolDirectory } from './gateway';
import type { Logger } from './log';
import type { Settings } from './settings';

/** What runs, tasks and the A2A endpoint are built on. */
export interface Services {
  settings: Settings;
  log: Logger;
  db: Database;
  agents: AgentDirectory;
  tools: ToolDirectory;
  /** With no trailing slash. Known once the server listens. */
  publicUrl: () => string;
}
