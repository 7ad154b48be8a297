// Lets Expo load the TypeScript plugins.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

export default ({ config }: ConfigContext) => ({
  ...config,
  plugins: [
    ...(config.plugins ?? []),
    './plugins/with-no-cloud-backup.ts',
    './plugins/with-no-url-cache.ts',
    './plugins/with-own-hosts.ts',
    './plugins/with-storage-limit.ts',
  ],
});
