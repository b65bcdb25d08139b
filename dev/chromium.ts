import {existsSync} from 'node:fs';
import path from 'node:path';
import type {LaunchOptions} from '@playwright/test';

/** The headless shell is the same engine without the browser's own windows, which halve the speed. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** How to start the machine's own Chromium: the one at `CHROMIUM`, or else on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)));
  const executablePath = (
    process.env.CHROMIUM ? [process.env.CHROMIUM] : onPath
  ).find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM to its path.',
    );
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}
