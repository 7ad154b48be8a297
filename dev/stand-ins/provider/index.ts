export { TEST_MODELS, type ProviderId } from './models';
export { hold, type Reply } from './reply';
export type { ChatRequest } from './request';
export { startProviderStandIn, type ProviderStandIn } from './start';
