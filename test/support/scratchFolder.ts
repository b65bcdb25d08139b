import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** A folder that is deleted after the tests around it. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'jamabaki-'));
  afterAll(() => rmSync(folder, {recursive: true}));
  return folder;
}
