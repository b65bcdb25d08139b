import type {Stamp} from '@domain/records';
import {inBatches} from './sql';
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
