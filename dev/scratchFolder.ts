import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Lends a new folder, and deletes it after the work. */
export async function withScratchFolder<T>(
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), 'jamabaki-'));
  return work(folder).finally(() => rm(folder, {recursive: true}));
}

export function newFileIn(folder: string): string {
  return path.join(folder, `${randomUUID()}.db`);
}

/** The copy is flushed, so that the first save to it does not wait for all of it to reach the disk. */
export async function copyOf(file: string, folder: string): Promise<string> {
  const copy = newFileIn(folder);
  await writeFile(copy, createReadStream(file), {flush: true});
  return copy;
}
