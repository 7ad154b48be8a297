export {
  BUILT_IN_PROVIDER_IDS,
  BUILT_IN_PROVIDERS,
  isBuiltInProvider,
  type BuiltInProviderId,
} from './built-in';
export { modelInfoSchema, priceSchema, type ModelInfo, type Price } from './model-info';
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
