export { createToolDirectory, splitTargetId, type ToolDirectory } from './directory';
export { createGateway } from './gateway';
