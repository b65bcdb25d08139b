import {randomUUID} from 'node:crypto';
import {link, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** Keeps each shop's files, which are already encrypted. A file never changes. */
export interface FileStore {
  /** False, with nothing changed, if the shop has a file of that name. */
  add(shopId: string, name: string, content: Buffer): Promise<boolean>;
  read(shopId: string, name: string): Promise<Buffer | null>;
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

export function folderStore(root: string): FileStore {
  return {
    async add(shopId, name, content) {
      const folder = path.join(root, shopId);
      const unfinished = path.join(folder, `${randomUUID()}.part`);
      await mkdir(folder, {recursive: true});
      try {
        await writeFile(unfinished, content, {flush: true});
        // Unlike a rename, a link never replaces a file. Either way, nobody reads half of one.
        await link(unfinished, path.join(folder, name));
        return true;
      } catch (error) {
        if (hasCode(error, 'EEXIST')) return false;
        throw error;
      } finally {
        await rm(unfinished, {force: true});
      }
    },
    async read(shopId, name) {
      try {
        return await readFile(path.join(root, shopId, name));
      } catch (error) {
        if (hasCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
  };
}
