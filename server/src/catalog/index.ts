export type { BundledAgent } from './bundle';
export { createCatalog, type BundleCatalog } from './catalog';
export { catalogRoutes } from './routes';
export type { BundleFile } from './source';
export { isNewer } from './versions';
