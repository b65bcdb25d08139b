/** `npm run check:phone`: as much of the two release builds as runs with no Android or Apple SDK. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildBundle} from './bundle';
import {bundleFaults, megabytes} from './bundleFaults';
import {linkingFaults} from './linking';
import {PLATFORMS, reactNative, type Platform} from './tools';

async function checkPlatform(
  platform: Platform,
  folder: string,
): Promise<void> {
  await reactNative('codegen', '--platform', platform, '--outputPath', folder);
  const bundle = await buildBundle(platform, folder);
  console.log(
    `${platform}: ${megabytes(bundle.bytes)} of JavaScript, ${megabytes(bundle.bytecodeBytes)} as Hermes bytecode, from ${bundle.sources.length} files`,
  );

  const faults = [
    ...bundleFaults(bundle),
    ...(await linkingFaults(platform, bundle.sources)),
  ];
  for (const fault of faults) console.error(`  ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}

async function checkPhone(): Promise<void> {
  const folder = mkdtempSync(path.join(tmpdir(), 'jamabaki-phone-'));
  try {
    // In turn, because each start of Metro empties NativeWind's compiled styles for both.
    for (const platform of PLATFORMS) await checkPlatform(platform, folder);
  } finally {
    rmSync(folder, {recursive: true});
  }
}

checkPhone();
