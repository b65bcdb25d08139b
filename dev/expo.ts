import {spawn, type ChildProcess, type StdioOptions} from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

/** Runs Expo's command line, which bundles the preview. It needs no network. */
export function runExpo(
  args: string[],
  stdio: StdioOptions,
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise it writes a dev/tsconfig.json, which hides the project's own from editors.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}
