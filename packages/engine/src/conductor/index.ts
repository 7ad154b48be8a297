export { agentContextsAfter } from './agent-contexts';
export { checkArguments, type ArgumentProblem } from './arguments';
export { conduct } from './conduct';
export { estimateContext } from './estimate';
export { DELEGATION_SCHEMA, functionNamesOf } from './functions';
export { NOTES_LIMIT, ROUND_LIMIT, TARGET_LIMIT, TOOL_TIME_LIMIT_MS } from './limits';
export { checkNotes } from './notes';
export { directJournal } from './reply-writer';
export type { Journal, Turn } from './turn';
