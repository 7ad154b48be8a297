export { createApp } from './app';
export { listen } from './listen';
export { answers, createRouter, idParams, jsonBody, noContent } from './routing';
export type { RequestContext, Router } from './routing';
