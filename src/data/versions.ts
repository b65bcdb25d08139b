import type {Stamp} from '@domain/records';
import {anyOf, inBatches} from './sql';
import type {Db} from './tables';

export interface Version<R> {
  record: R;
  /** It lost to a change made on another phone. */
  superseded: boolean;
}

export async function keepVersions(
  tx: Db,
  versions: readonly Version<Stamp & {id: string}>[],
): Promise<void> {
  const rows = versions.map(({record, superseded}) => ({
    recordId: record.id,
    versionId: record.versionId,
    updatedAt: record.updatedAt,
    superseded: superseded ? (1 as const) : (0 as const),
    body: JSON.stringify(record),
  }));
  await inBatches(rows, batch => tx.replaceInto('versions').values(batch));
}

export async function markSuperseded(
  tx: Db,
  recordId: string,
  versionId: string,
): Promise<void> {
  await tx
    .updateTable('versions')
    .set({superseded: 1})
    .where('recordId', '=', recordId)
    .where('versionId', '=', versionId)
    .execute();
}

/** Those of the records that two phones changed at once. */
export async function readConflicted(
  db: Db,
  recordIds: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('versions')
    .select('recordId')
    .where('recordId', 'in', anyOf(recordIds))
    .where('superseded', '=', 1)
    .execute();
  return new Set(rows.map(row => row.recordId));
}

/** Every version of a record, oldest first. */
export async function readVersions<R>(
  db: Db,
  recordId: string,
): Promise<Version<R>[]> {
  const rows = await db
    .selectFrom('versions')
    .select(['body', 'superseded'])
    .where('recordId', '=', recordId)
    .orderBy('updatedAt')
    .orderBy('superseded', 'desc')
    .execute();
  return rows.map(row => ({
    record: JSON.parse(row.body),
    superseded: row.superseded === 1,
  }));
}
