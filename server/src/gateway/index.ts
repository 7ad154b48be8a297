export type { ToolDirectory } from './directory';
