import {sql, type SqlBool} from 'kysely';

import type {EntryPhoto} from '@domain/attachments';
import {groupBy} from '@domain/groupBy';
import type {Attachment, Unsaved} from '@domain/records';
import type {Books} from './books';
import {latestFirst, readEntry, withNames} from './entries';
import {fromBodies, readRecord} from './records';
import {anyOf} from './sql';

/** For a query of entries. */
export const HAS_PHOTO = sql<SqlBool>`entries.id in (select entryId from attachments)`;

export function newAttachment(
  books: Pick<Books, 'newId' | 'now'>,
  fields: Pick<Attachment, 'entryId' | 'storagePath' | 'kind'>,
): Unsaved<Attachment> {
  return {id: books.newId(), takenAt: books.now().toISOString(), ...fields};
}

/** The photos of some entries, by entry, each in the order that they were added. */
export async function readAttachments(
  books: Books,
  entryIds: string[],
): Promise<Map<string, Attachment[]>> {
  const rows = await books.db
    .selectFrom('attachments')
    .select('body')
    .where('entryId', 'in', anyOf(entryIds))
    .orderBy('id')
    .execute();
  return groupBy(fromBodies<Attachment>(rows), photo => photo.entryId);
}

export async function readEntryPhoto(
  books: Books,
  attachmentId: string,
): Promise<EntryPhoto> {
  const photo = await readRecord(books.db, 'attachments', attachmentId);
  return {...photo, entry: await readEntry(books, photo.entryId)};
}

/** The shop's papers, latest entry first. Those of void entries are left out, or an accountant would count them. */
export async function listDocuments(books: Books): Promise<EntryPhoto[]> {
  const entries = await withNames(
    latestFirst(books.db).where(HAS_PHOTO).where('status', '=', 'active'),
  );
  const photos = await readAttachments(
    books,
    entries.map(entry => entry.id),
  );
  return entries.flatMap(entry =>
    (photos.get(entry.id) ?? []).map(photo => ({...photo, entry})),
  );
}

export async function isAttached(
  books: Books,
  storagePath: string,
): Promise<boolean> {
  const row = await books.db
    .selectFrom('attachments')
    .select('id')
    .where(sql`body ->> 'storagePath'`, '=', storagePath)
    .executeTakeFirst();
  return row !== undefined;
}
