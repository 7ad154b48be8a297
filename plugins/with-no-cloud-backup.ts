import type { ConfigPlugin } from 'expo/config-plugins';

import { withLaunchCode } from './with-launch-code';

/** Attachments live in Documents, and only native code can take a folder out of iCloud backup. */
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documents.setResourceValues(backupValues)

`;

/** Keeps records and files out of Google's and Apple's cloud backups. */
const withNoCloudBackup: ConfigPlugin = (config) => {
  config.android = { ...config.android, allowBackup: false };
  config.ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, RCTAsyncStorageExcludeFromBackup: true },
  };
  return withLaunchCode(config, EXCLUDE_DOCUMENTS);
};

export default withNoCloudBackup;
