import {LIMITS} from '@domain/limits';
import {Refusal} from '@i18n/refusal';
import {idMaker} from '@/data/ids';
import type {Services} from '@/services';
import type {PhotoSize} from '@/services/photos';

/** A PNG keeps a logo's transparency. */
export const LOGO_SIZES: PhotoSize[] = [
  {longestSide: 400, format: 'png', quality: 100},
];

/** The first keeps a bill's small print readable. The rest are for a grainy photo, which packs badly. */
export const PAPER_SIZES: PhotoSize[] = [
  {longestSide: 2000, format: 'jpg', quality: 75},
  {longestSide: 1600, format: 'jpg', quality: 70},
  {longestSide: 1280, format: 'jpg', quality: 60},
  {longestSide: 1024, format: 'jpg', quality: 50},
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
      camera.discard(uri);
      return storagePath;
    }
    camera.discard(resized.uri);
  }
  throw new Refusal('problems.photoFailed');
}
