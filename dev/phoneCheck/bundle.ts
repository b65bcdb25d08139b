import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {expo, hermesc, type Platform} from './tools';

export interface Bundle {
  code: string;
  /** Every file in it, from the project's root: "/src/native/index.ts". */
  sources: string[];
  /** The size of the JavaScript. */
  bytes: number;
  bytecodeBytes: number;
}

/** Makes a minified release bundle with the two commands that Gradle and Xcode run. */
export async function buildBundle(
  platform: Platform,
  folder: string,
): Promise<Bundle> {
  const script = path.join(folder, `${platform}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;

  await expo(
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
    '--dev',
    'false',
    '--minify',
    'true',
  );
  await hermesc(
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    script,
  );

  return {
    code: readFileSync(script, 'utf8'),
    sources: JSON.parse(readFileSync(sourceMap, 'utf8')).sources,
    bytes: statSync(script).size,
    bytecodeBytes: statSync(bytecode).size,
  };
}
