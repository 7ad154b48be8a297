export { hang } from '../pacing';
export type { AgentTurn } from './agent-script';
export { startCompanionStandIn, type CompanionStandIn } from './start';
export { RUNS_UNASKED } from './tool-servers';
