// Lets this file import the TypeScript plugins.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

import { withNoCloudBackup } from './plugins/with-no-cloud-backup';
import { withOwnHosts } from './plugins/with-own-hosts';
import { withStorageRoom } from './plugins/with-storage-room';

export default ({ config }: ConfigContext) =>
  withPlugins(config as ExpoConfig, [withNoCloudBackup, withOwnHosts, withStorageRoom]);
