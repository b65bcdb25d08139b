/**
 * Where files for other apps are put, since Android shares from nowhere but the cache. Each hand-over
 * has a folder named for its moment, so a second file of the same name can't replace one that is being sent.
 */
import {Directory, Paths} from 'expo-file-system';

type Shelf = 'pdfs' | 'shared-photos';

export function newSharedFolder(shelf: Shelf): Directory {
  const folder = new Directory(Paths.cache, shelf, String(Date.now()));
  folder.create({intermediates: true});
  return folder;
}

export function clearSharedBefore(shelf: Shelf, moment: Date): void {
  const folders = new Directory(Paths.cache, shelf);
  if (!folders.exists) return;
  for (const folder of folders.list())
    if (Number(folder.name) < moment.getTime()) folder.delete();
}
