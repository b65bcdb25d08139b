import {runInNewContext} from 'node:vm';

import type {Bundle} from './bundle';

const MOST_BYTES = 6_000_000;

/** NativeWind's compiled form of a class: `n` holds its rules, and `d` a rule's declarations. */
interface CompiledClass {
  n?: {d?: unknown[]}[];
  warnings?: unknown[];
}

export function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function compiledClasses(code: string): Record<string, CompiledClass> {
  const sheet = code.match(/injectData\)\((\{"\$compiled":.*\})\)/)?.[1];
  return sheet ? (runInNewContext(`(${sheet})`).rules ?? {}) : {};
}

function isDropped([name, {n = [], warnings}]: [
  string,
  CompiledClass,
]): boolean {
  // Tailwind takes plain words in the code, such as "table", for classes too.
  if (!name.includes('-') || !warnings) return false;
  return n.every(rule => !rule.d?.length);
}

function styleFaults(code: string): string[] {
  const classes = compiledClasses(code);
  if (!('bg-ground' in classes))
    return ["NativeWind's styles are not in the bundle"];
  return Object.entries(classes)
    .filter(isDropped)
    .map(([name]) => `The class ${name} does nothing on a phone`);
}

export function bundleFaults({code, sources, bytes}: Bundle): string[] {
  const faults = sources
    .filter(source => /^\/(dev|test)\//.test(source))
    .map(source => `${source} is in the bundle`);
  if (!sources.includes('/index.js'))
    faults.push("The source map's paths don't start at the project's root");
  if (bytes > MOST_BYTES)
    faults.push(`The bundle is over ${megabytes(MOST_BYTES)}`);
  return [...faults, ...styleFaults(code)];
}
