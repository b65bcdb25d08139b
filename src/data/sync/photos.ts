import {sql, type Selectable} from 'kysely';

import {RequestFailure, type Api} from '@/api/client';
import {downloadPhoto, uploadPhoto} from '@/api/sync';
import type {PhotoFiles} from '@/services/photos';
import type {Books} from '../books';
import {readRecord} from '../records';
import {amend} from '../save';
import type {BookTables} from '../tables';
import {LONGEST_WAIT_MS, waitAfter} from './loop';

export interface PhotoParts {
  books: Books;
  api: Api;
  photoFiles: Pick<PhotoFiles, 'uriOf' | 'formWith' | 'write' | 'remove'>;
}

type Job = Selectable<BookTables['photoJobs']>;

/** Uploads come first, then the logo, then the latest photos. */
function nextJob({db, now}: Books): Promise<Job | undefined> {
  const time = now().getTime();
  return (
    db
      .selectFrom('photoJobs')
      .selectAll()
      // A job can be due later than the longest wait only if the clock has been set back.
      .where(row =>
        row('dueAt', '<=', time).or('dueAt', '>', time + LONGEST_WAIT_MS),
      )
      .orderBy(sql`job = 'upload'`, 'desc')
      .orderBy(
        sql`storagePath is (select body ->> 'logoUrl' from shops)`,
        'desc',
      )
      .orderBy('storagePath', 'desc')
      .limit(1)
      .executeTakeFirst()
  );
}

/** Points the records that name a photo at the name that the server gave it. */
async function rename(books: Books, from: string, to: string): Promise<void> {
  const shop = await readRecord(books.db, 'shops', books.shopId);
  if (shop.logoUrl === from)
    await amend(books, 'shops', shop.id, {logoUrl: to});
  const attachments = await books.db
    .selectFrom('attachments')
    .select('id')
    .where(sql`body ->> 'storagePath'`, '=', from)
    .execute();
  for (const {id} of attachments)
    await amend(books, 'attachments', id, {storagePath: to});
}

async function download(
  {api, photoFiles}: PhotoParts,
  storagePath: string,
): Promise<boolean> {
  if (await photoFiles.uriOf(storagePath)) return true;
  const photo = await downloadPhoto(api, storagePath);
  if (photo) await photoFiles.write(storagePath, photo);
  return photo !== null;
}

async function upload(
  {books, api, photoFiles}: PhotoParts,
  storagePath: string,
): Promise<boolean> {
  const form = await photoFiles.formWith(storagePath);
  if (!form) {
    // There is nothing to send, but the server may have it from before.
    await books.db
      .updateTable('photoJobs')
      .set({job: 'download'})
      .where('storagePath', '=', storagePath)
      .execute();
    return true;
  }
  const storedAs = await uploadPhoto(api, form);
  if (storedAs !== storagePath) await rename(books, storagePath, storedAs);
  return true;
}

async function remove(
  {photoFiles}: PhotoParts,
  storagePath: string,
): Promise<boolean> {
  await photoFiles.remove(storagePath);
  return true;
}

/** Each says whether its job is done. */
const WORK = {upload, download, remove};

/** Works through the photos that are due. One that fails stays queued, and lets the others by. */
export async function movePhotos(
  parts: PhotoParts,
  onTried: (job: Job['job'], failure?: unknown) => Promise<void>,
): Promise<void> {
  const {db, now} = parts.books;
  for (
    let next = await nextJob(parts.books);
    next;
    next = await nextJob(parts.books)
  ) {
    const {storagePath, job, tries} = next;
    const postpone = (): Promise<unknown> =>
      db
        .updateTable('photoJobs')
        .set({tries: tries + 1, dueAt: now().getTime() + waitAfter(tries)})
        .where('storagePath', '=', storagePath)
        .execute();
    try {
      if (await WORK[job](parts, storagePath)) {
        await db
          .deleteFrom('photoJobs')
          .where('storagePath', '=', storagePath)
          .where('job', '=', job)
          .execute();
        await onTried(job);
      } else {
        await postpone();
      }
    } catch (failure) {
      await postpone();
      await onTried(job, failure);
      if (failure instanceof RequestFailure && failure.code === 'unreachable')
        return;
    }
  }
}
