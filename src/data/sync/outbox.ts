import type {Change} from '@domain/records';
import {storeRecords} from '../store/storeRecords';
import type {Db, OpRow} from '../tables';
import {keepVersions} from '../versions';
import {queuePhotos} from './photoJobs';

/** What an op keeps as it moves between `outbox`, `sentOps` and `refusedOps`. */
export const OP_COLUMNS = [
  'seq',
  'id',
  'tableName',
  'recordId',
  'baseUpdatedAt',
  'baseVersionId',
  'payload',
] as const;

export function changeOf({
  tableName,
  payload,
}: Pick<OpRow, 'tableName' | 'payload'>): Change {
  return {table: tableName, record: JSON.parse(payload)};
}

/** Has the books show every change in the outbox, as saving them did. For after ops are put back into it. */
export async function showOutbox(tx: Db, timeZone: string): Promise<void> {
  const ops = await tx
    .selectFrom('outbox')
    .select(['tableName', 'payload'])
    .orderBy('seq')
    .execute();
  const changes = ops.map(changeOf);
  await storeRecords(tx, changes, timeZone);
  await keepVersions(
    tx,
    changes.map(({record}) => ({record, superseded: false})),
  );
  await queuePhotos(tx, 'upload', changes);
}
