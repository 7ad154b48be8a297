export { installPlatform, PlatformContext } from './install';
export type { Files, KeyValueStore, PickedFile, Platform, Watch } from './types';
