export type PhotoSource = 'camera' | 'gallery';

export interface PhotoSize {
  /** In pixels. A smaller photo is not enlarged. */
  longestSide: number;
  format: 'jpg' | 'png';
  /** From 0 to 100, for a JPEG. */
  quality: number;
}

/** Gets photos, as temporary files. */
export interface Camera {
  /** Asks for the camera's permission if need be. */
  pick(source: PhotoSource): Promise<{uri: string} | 'cancelled' | 'refused'>;
  resize(uri: string, size: PhotoSize): Promise<{uri: string; bytes: number}>;
  /** Deletes one of those files. */
  discard(uri: string): void;
}

/** The app's own folder of photos. A photo's storage path is its file name, here and on the server. */
export interface PhotoFiles {
  /** Moves a temporary file in. */
  keep(uri: string, storagePath: string): Promise<void>;
  /** What an `Image` can show. Null if the file is not on this phone. */
  uriOf(storagePath: string): Promise<string | null>;
  readBase64(storagePath: string): Promise<string | null>;
  /** A multipart form that holds the file, under its name. Null if the file is not on this phone. */
  formWith(storagePath: string): Promise<FormData | null>;
  /** Writes the whole file or none of it. */
  write(storagePath: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing if the file is not there. */
  remove(storagePath: string): Promise<void>;
}
