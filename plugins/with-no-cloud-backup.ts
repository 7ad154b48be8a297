import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions:';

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
  return withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(LAUNCH_END))
      throw new Error('The AppDelegate template has changed: update with-no-cloud-backup.');
    if (!contents.includes(EXCLUDE_DOCUMENTS))
      project.modResults.contents = contents.replace(LAUNCH_END, EXCLUDE_DOCUMENTS + LAUNCH_END);
    return project;
  });
};

export default withNoCloudBackup;
