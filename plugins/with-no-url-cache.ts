import type { ConfigPlugin } from 'expo/config-plugins';

import { withLaunchCode } from './with-launch-code';

const DISABLE_URL_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)\n\n';

/** Disables iOS's URL cache, which writes responses to disk with their requests' headers and keys. */
const withNoUrlCache: ConfigPlugin = (config) => withLaunchCode(config, DISABLE_URL_CACHE);

export default withNoUrlCache;
