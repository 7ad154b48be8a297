export { isHomeHost, parseAddress, type Address, type AddressProblem } from './address';
export { startDeadline, type Deadline } from './deadline';
export type { Fetch } from './fetch';
export { guardedFetch } from './guarded-fetch';
export { redact } from './redact';
export { cleanSecret } from './secret-text';
export { untilAborted } from './until-aborted';
