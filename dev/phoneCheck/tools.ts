import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

import {ROOT} from '../expo';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

/** Gives what the program printed. If it fails, the error holds that. */
async function run(program: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: ROOT,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
  return stdout;
}

export function hermesc(...args: string[]): Promise<string> {
  return run(HERMESC, args);
}

function nodeTool(script: string): (...args: string[]) => Promise<string> {
  return (...args) =>
    run(process.execPath, [`node_modules/${script}`, ...args]);
}

export const expo = nodeTool('expo/bin/cli');
export const autolinking = nodeTool('expo/bin/autolinking');
export const reactNative = nodeTool('react-native/cli.js');
