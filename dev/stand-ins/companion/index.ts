export { hang } from '../pacing';
export { startCompanionStandIn, type CompanionStandIn } from './start';
export { RUNS_UNASKED } from './tool-servers';
