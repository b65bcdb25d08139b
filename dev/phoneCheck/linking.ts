import {existsSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {ROOT} from '../expo';
import {autolinking, reactNative, type Platform} from './tools';

interface ProjectConfig {
  dependencies: Record<
    string,
    {platforms: Partial<Record<Platform, object | null>>}
  >;
}

async function answerOf<T>(printed: Promise<string>): Promise<T> {
  return JSON.parse(await printed);
}

/** What Gradle or CocoaPods would link: React Native's libraries, and Expo's modules. */
async function linkedLibraries(platform: Platform): Promise<string[]> {
  const options = ['--json', '--platform', platform];
  const config = await answerOf<ProjectConfig>(
    autolinking('react-native-config', ...options),
  );
  const {modules} = await answerOf<{modules: {packageName: string}[]}>(
    autolinking('resolve', ...options),
  );
  return [
    ...Object.keys(config.dependencies),
    ...modules.map(({packageName}) => packageName),
  ];
}

/** What react-native.config.js keeps off a platform. */
async function leftOutLibraries(platform: Platform): Promise<string[]> {
  const config = await answerOf<ProjectConfig>(reactNative('config'));
  return Object.entries(config.dependencies)
    .filter(([, {platforms}]) => platforms[platform] === null)
    .map(([name]) => name);
}

/** Each native library must be installed once, and either linked or absent from the bundle. */
export async function linkingFaults(
  platform: Platform,
  sources: string[],
): Promise<string[]> {
  const linked = await linkedLibraries(platform);
  const leftOut = await leftOutLibraries(platform);
  const {duplicates} = await answerOf<{duplicates: {name: string}[]}>(
    autolinking('verify', '--json', '--platform', platform),
  );

  const unlinked = Object.keys(dependencies)
    .filter(name => existsSync(path.join(ROOT, 'node_modules', name, platform)))
    .filter(name => !linked.includes(name) && !leftOut.includes(name));
  const bundledAnyway = leftOut.filter(name =>
    sources.some(source => source.startsWith(`/node_modules/${name}/`)),
  );

  return [
    ...duplicates.map(({name}) => `${name} is installed twice`),
    ...unlinked.map(name => `${name} has native code that is not linked`),
    ...bundledAnyway.map(
      name => `${name} is in the bundle, but is not linked on this platform`,
    ),
  ];
}
