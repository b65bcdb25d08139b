import {groupBy} from '@domain/groupBy';
import type {AnyRecord, Change, Table} from '@domain/records';
import {isGone, type Gone} from '@domain/sync';
import {anyOf} from '../sql';
import {forgetEntries, storeRecords} from '../store/storeRecords';
import type {Db} from '../tables';
import {forgetAttachments, queuePhotos} from './photoJobs';

/** The version of a record that stands on the server, or that none does for this phone. */
export interface Standing {
  table: Table;
  record: AnyRecord | Gone;
}

async function forget(
  tx: Db,
  table: Table,
  ids: string[],
  timeZone: string,
): Promise<void> {
  await tx.deleteFrom('versions').where('recordId', 'in', anyOf(ids)).execute();
  if (table === 'entries') {
    await forgetEntries(tx, ids, timeZone);
    await forgetAttachments(tx, ids);
  } else {
    await tx.deleteFrom(table).where('id', 'in', anyOf(ids)).execute();
  }
}

export async function setStanding(
  tx: Db,
  standing: Standing[],
  timeZone: string,
): Promise<void> {
  const kept = standing.filter(({record}) => !isGone(record)) as Change[];
  const gone = standing.filter(({record}) => isGone(record));
  await storeRecords(tx, kept, timeZone);
  await queuePhotos(tx, 'download', kept);
  for (const [table, ofTable] of groupBy(gone, each => each.table))
    await forget(
      tx,
      table,
      ofTable.map(({record}) => record.id),
      timeZone,
    );
}

/** Takes the server's word on records, except those with a change in the outbox. The answer to that change will settle them. */
export async function followServer(
  tx: Db,
  standing: Standing[],
  timeZone: string,
): Promise<void> {
  if (standing.length === 0) return;
  const rows = await tx
    .selectFrom('outbox')
    .select('recordId')
    .where('recordId', 'in', anyOf(standing.map(({record}) => record.id)))
    .execute();
  const waiting = new Set(rows.map(row => row.recordId));
  await setStanding(
    tx,
    standing.filter(({record}) => !waiting.has(record.id)),
    timeZone,
  );
}
