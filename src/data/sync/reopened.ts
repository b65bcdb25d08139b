/** A refused change is edited in the usual form, which reads from the books. So it goes back into them for that long. */
import type {AnyRecord} from '@domain/records';
import {findRecord, noLongerThere} from '../records';
import {anyOf} from '../sql';
import {storeRecords} from '../store/storeRecords';
import type {Db, OpRow} from '../tables';
import {changeOf} from './outbox';
import {setStanding} from './standing';

type Base = Pick<OpRow, 'baseUpdatedAt' | 'baseVersionId'>;

function inBooks(
  tx: Db,
  {tableName, recordId}: OpRow,
): Promise<AnyRecord | undefined> {
  return findRecord(tx, tableName, recordId);
}

/** Takes out of the books whatever was reopened and then not saved. */
export async function putAwayReopened(tx: Db, timeZone: string): Promise<void> {
  const ops = await tx
    .selectFrom('refusedOps')
    .selectAll()
    .where('displaced', 'is not', null)
    .execute();
  for (const op of ops) {
    // A pull may have brought a newer version meanwhile.
    if ((await inBooks(tx, op))?.versionId === op.id)
      await setStanding(
        tx,
        [{table: op.tableName, record: JSON.parse(String(op.displaced))}],
        timeZone,
      );
    await tx
      .updateTable('refusedOps')
      .set({displaced: null})
      .where('id', '=', op.id)
      .execute();
  }
}

export async function reopen(
  tx: Db,
  opId: string,
  timeZone: string,
): Promise<void> {
  const op = await tx
    .selectFrom('refusedOps')
    .selectAll()
    .where('id', '=', opId)
    .executeTakeFirstOrThrow(noLongerThere);
  const displaced = (await inBooks(tx, op)) ?? {id: op.recordId, gone: true};
  await tx
    .updateTable('refusedOps')
    .set({displaced: JSON.stringify(displaced)})
    .where('id', '=', opId)
    .execute();
  await storeRecords(tx, [changeOf(op)], timeZone);
}

/** For a save over these versions: strikes off those that are refused changes, and gives each one's base by its record's id. */
export async function takeReopened(
  tx: Db,
  versions: AnyRecord[],
): Promise<Map<string, Base>> {
  if (versions.length === 0) return new Map();
  const ops = await tx
    .deleteFrom('refusedOps')
    .where('id', 'in', anyOf(versions.map(version => version.versionId)))
    .where('displaced', 'is not', null)
    .returning(['recordId', 'baseUpdatedAt', 'baseVersionId'])
    .execute();
  return new Map(ops.map(({recordId, ...base}) => [recordId, base]));
}
