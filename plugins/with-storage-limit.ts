import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_MB = 4096;

/** Raises AsyncStorage's size limit on Android from its default of 6 MB. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return project;
  });

export default withStorageLimit;
