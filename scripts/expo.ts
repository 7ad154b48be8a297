import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** Keeps Expo's tools from calling out. */
export const EXPO_OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an Expo command to its end. Its output is shown only if it fails. */
export function runExpo(args: string[], cwd = ROOT): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...EXPO_OFFLINE_ENV, NODE_ENV: 'production' },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}
