import {Directory, File, Paths} from 'expo-file-system';

import {mediaTypeOf} from '@domain/images';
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
  async formWith(storagePath) {
    const file = fileAt(storagePath);
    if (!file.exists) return null;
    // React Native's FormData takes a file by its URI, where a browser's takes a Blob.
    const part = {
      uri: file.uri,
      name: storagePath,
      type: mediaTypeOf(storagePath),
    };
    const form = new FormData();
    form.append('file', part as unknown as Blob);
    return form;
  },
  async write(storagePath, content) {
    folder.create({idempotent: true});
    const unfinished = fileAt(`${storagePath}.part`);
    unfinished.create({overwrite: true});
    unfinished.write(content);
    await unfinished.move(fileAt(storagePath), {overwrite: true});
  },
  async remove(storagePath) {
    const file = fileAt(storagePath);
    if (file.exists) file.delete();
  },
};
