import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

/** Each module in a folder, by its file's name, so that adding a file is all that it takes. */
export function modulesIn<Exports>(
  folder: string,
): [name: string, exports: Exports][] {
  const load = createRequire(__filename);
  return readdirSync(folder).map(file => [
    path.parse(file).name,
    load(path.join(folder, file)),
  ]);
}
