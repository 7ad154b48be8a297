export {
  BUILT_IN_PROVIDER_IDS,
  BUILT_IN_PROVIDERS,
  isBuiltInProvider,
  type BuiltInProviderId,
} from './built-in';
export { costOf } from './cost';
export { createProvider } from './create-provider';
export { parseEndpoint } from './endpoint-address';
export { isTextMediaType, takesMediaType } from './media';
export { modelInfoSchema, priceSchema, type ModelInfo, type Price } from './model-info';
export { pickDefaultModel } from './models/default-model';
export type {
  CallResult,
  ChatOptions,
  ModelCall,
  ModelEvent,
  ModelMessage,
  Provider,
  ProviderAccess,
  ReasoningEffort,
  ToolDeclaration,
  UserPart,
} from './provider';
