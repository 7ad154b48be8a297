import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_MB = 4096;

/** Lifts AsyncStorage's cap on Android, which is 6 MB unless set. */
export const withStorageRoom: ConfigPlugin = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return project;
  });
