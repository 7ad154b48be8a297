export { offers, readEntries, type Launch, type McpEntry, type ToolFilter } from './entries';
export { createLaunchResolver, type LaunchResolver, type ResolvedLaunch } from './resolve';
