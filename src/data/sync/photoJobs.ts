import type {UnsavedChange} from '@domain/records';
import {photoOf} from '@domain/sync';
import {anyOf, inBatches} from '../sql';
import type {BookTables, Db} from '../tables';

/** Queues a job for the photo that each record names. An upload gives way to nothing: it may be the only copy. */
export async function queuePhotos(
  tx: Db,
  job: BookTables['photoJobs']['job'],
  changes: readonly UnsavedChange[],
): Promise<void> {
  const rows = changes
    .flatMap(change => photoOf(change) ?? [])
    .map(storagePath => ({storagePath, job}));
  await inBatches(rows, batch =>
    tx
      .insertInto('photoJobs')
      .values(batch)
      .onConflict(row =>
        row
          .column('storagePath')
          .doUpdateSet({job, tries: 0, dueAt: 0})
          .where('photoJobs.job', '!=', 'upload'),
      ),
  );
}

/** Takes attachments off the phone, and their files after them: those of some entries, or all. */
export async function forgetAttachments(
  tx: Db,
  entryIds?: string[],
): Promise<void> {
  const all = tx.deleteFrom('attachments').returning(['id', 'body']);
  const rows = await (
    entryIds ? all.where('entryId', 'in', anyOf(entryIds)) : all
  ).execute();
  await tx
    .deleteFrom('versions')
    .where('recordId', 'in', anyOf(rows.map(row => row.id)))
    .execute();
  await queuePhotos(
    tx,
    'remove',
    rows.map(row => ({table: 'attachments', record: JSON.parse(row.body)})),
  );
}
