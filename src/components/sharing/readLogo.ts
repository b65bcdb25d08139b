import {mediaTypeOf} from '@domain/images';
import type {Shop} from '@domain/records';
import type {PhotoFiles} from '@/services/photos';

/** The logo as a `data:` URI, since an iPhone prints no file by its path. Null if it is missing or can't be read. */
export async function readLogo(
  files: Pick<PhotoFiles, 'readBase64'>,
  {logoUrl}: Pick<Shop, 'logoUrl'>,
): Promise<string | null> {
  if (!logoUrl) return null;
  const base64 = await files.readBase64(logoUrl).catch(() => null);
  return base64 ? `data:${mediaTypeOf(logoUrl)};base64,${base64}` : null;
}
