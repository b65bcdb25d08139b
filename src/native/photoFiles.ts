import {Directory, File, Paths} from 'expo-file-system';

import type {PhotoFiles} from '@/services/photos';

const folder = new Directory(Paths.document, 'photos');

/** A storage path can come from another phone, so it is never allowed to name a folder. */
function fileAt(storagePath: string): File {
  return new File(folder, Paths.basename(storagePath));
}

export const photoFiles: PhotoFiles = {
  async keep(uri, storagePath) {
    folder.create({idempotent: true});
    await new File(uri).move(fileAt(storagePath), {overwrite: true});
  },
  async uriOf(storagePath) {
    const file = fileAt(storagePath);
    return file.exists ? file.uri : null;
  },
  async readBase64(storagePath) {
    const file = fileAt(storagePath);
    return file.exists ? file.base64() : null;
  },
};
