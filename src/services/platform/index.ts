export { installPlatform, PlatformContext } from './install';
export type { Files, Keychain, KeyValueStore, PickedFile, Platform, Watch } from './types';
