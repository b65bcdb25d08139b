const MEDIA_TYPES = {jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp'};

export type ImageFormat = keyof typeof MEDIA_TYPES;

/** The format that a file's first bytes show, whatever it is called. Null if it is no image. */
export function imageFormatOf(content: Uint8Array): ImageFormat | null {
  const start = String.fromCharCode(...content.subarray(0, 16));
  if (start.startsWith('\xFF\xD8\xFF')) return 'jpg';
  if (start.startsWith('\x89PNG\r\n\x1A\n')) return 'png';
  if (start.startsWith('RIFF') && start.startsWith('WEBP', 8)) return 'webp';
  return null;
}

export function mediaTypeOf(storagePath: string): string {
  return MEDIA_TYPES[storagePath.split('.')[1] as ImageFormat];
}
