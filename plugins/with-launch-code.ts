import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions:';

/** Runs `swiftCode` at the end of the iOS app delegate's launch method. */
export const withLaunchCode: ConfigPlugin<string> = (config, swiftCode) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(LAUNCH_END))
      throw new Error('The AppDelegate template has changed: update LAUNCH_END.');
    if (!contents.includes(swiftCode))
      project.modResults.contents = contents.replace(LAUNCH_END, swiftCode + LAUNCH_END);
    return project;
  });
