import {setImmediate} from 'node:timers/promises';
import type {Insertable} from 'kysely';

import {photoOf} from '@domain/sync';
import {sealRecord} from '../records';
import type {ServerTables} from '../tables';
import type {Log, Logged} from './log';

type Row = Insertable<ServerTables['changes']>;

const ROWS_IN_INSERT = 128;

function rowOf({vault, shopId}: Log, version: Logged): Row {
  return {
    shopId,
    revision: version.revision,
    opId: version.record.versionId,
    tableName: version.table,
    recordId: version.record.id,
    superseded: version.superseded ? 1 : 0,
    replaced: version.superseded || version.current ? 0 : 1,
    overrules: version.overrules,
    entryId: version.table === 'attachments' ? version.record.entryId : null,
    storagePath: photoOf(version),
    body: sealRecord(vault, shopId, version.record),
  };
}

/** Encrypting and inserting take about as long as each other, so each slice is encrypted while the one before it is stored. */
async function insertVersions(log: Log, versions: Logged[]): Promise<void> {
  const rowsFrom = (start: number): Row[] =>
    versions
      .slice(start, start + ROWS_IN_INSERT)
      .map(version => rowOf(log, version));

  let rows = rowsFrom(0);
  for (let next = ROWS_IN_INSERT; rows.length > 0; next += ROWS_IN_INSERT) {
    const storing = log.db.insertInto('changes').values(rows).execute();
    const encrypting = setImmediate().then(() => rowsFrom(next));
    [rows] = await Promise.all([encrypting, storing]);
  }
}

/** Adds versions after `lockShop`, and marks the earlier revisions that they replace. */
export async function append(
  log: Log,
  added: Logged[],
  replaced: number[],
): Promise<void> {
  const {db, shopId} = log;
  const last = added.at(-1);
  if (!last) return;

  await insertVersions(log, added);
  if (replaced.length > 0)
    await db
      .updateTable('changes')
      .set({replaced: 1})
      .where('shopId', '=', shopId)
      .where('revision', 'in', replaced)
      .execute();
  await db
    .updateTable('shops')
    .set({revision: last.revision})
    .where('id', '=', shopId)
    .execute();
}
