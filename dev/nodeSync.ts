import {LIMITS} from '@domain/limits';
import {Refusal} from '@i18n/refusal';
import type {Api} from '@/api/client';
import type {Books} from '@/data/books';
import type {PhotoParts} from '@/data/sync/photos';
import {pushBatch} from '@/data/sync/push';
import {Sync} from '@/data/sync/Sync';

/** Stands in for the phone's folder of photos. */
export function memoryPhotos(
  photos = new Map<string, Buffer>(),
): PhotoParts['photoFiles'] {
  return {
    uriOf: async name => (photos.has(name) ? name : null),
    write: async (name, content) => void photos.set(name, Buffer.from(content)),
    remove: async name => void photos.delete(name),
    async formWith(name) {
      const photo = photos.get(name);
      if (!photo) return null;
      const form = new FormData();
      form.append('file', new File([new Uint8Array(photo)], name));
      return form;
    },
  };
}

/** The first half of a round: it empties the outbox. */
export async function pushAll(
  books: Books,
  api: Api,
  limit: number = LIMITS.opsInPush,
): Promise<void> {
  while ((await pushBatch(books, api, limit)) !== 'empty');
}

/** Runs one round of the app's sync loop, and throws the problem that the app would show. */
export async function syncRound(
  books: Books,
  api: Api,
  photoFiles = memoryPhotos(),
): Promise<void> {
  const sync = await Sync.open({
    books,
    api,
    photoFiles,
    cashWalletName: () => 'Cash',
    onBooksChanged() {},
    onPhotosChanged() {},
  });
  await sync.loop.wake();
  await sync.photos;
  const status = sync.status.getState();
  const problem = status.problem ?? status.photoProblem;
  if (problem) throw new Refusal(problem);
}
