import {LIMITS} from '@domain/limits';
import {Refusal} from '@i18n/refusal';
import {idMaker} from '@/data/ids';
import type {Services} from '@/services';
import type {PhotoSize} from '@/services/photos';

/** A PNG keeps a logo's transparency. */
export const LOGO_SIZES: PhotoSize[] = [
  {longestSide: 400, format: 'png', quality: 100},
];

/** Stores a photo at the first of the sizes that comes under the limit, and gives its storage path. */
export async function keepPhoto(
  {
    camera,
    photoFiles,
    randomBytes,
  }: Pick<Services, 'camera' | 'photoFiles' | 'randomBytes'>,
  uri: string,
  sizes: PhotoSize[],
): Promise<string> {
  for (const size of sizes) {
    const resized = await camera.resize(uri, size);
    if (resized.bytes < LIMITS.photoBytes) {
      const storagePath = `${idMaker(randomBytes)()}.${size.format}`;
      await photoFiles.keep(resized.uri, storagePath);
      return storagePath;
    }
  }
  throw new Refusal('problems.photoFailed');
}
