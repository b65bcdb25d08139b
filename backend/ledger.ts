import {setImmediate} from 'node:timers/promises';

import {ledgerOf, noRecords, putRecord, type Ledger} from '@domain/ledger';
import type {AnyRecord, Entry} from '@domain/records';
import type {Parts} from './parts';
import {openRecord} from './records';

const ROWS_AT_ONCE = 1000;

/**
 * Opens a shop's standing records, and keeps only the entries that are wanted.
 * It reads a page at a time, so that other requests are served in between.
 */
export async function readLedger(
  {db, vault}: Parts,
  shopId: string,
  isWanted: (entry: Entry) => boolean,
): Promise<Ledger> {
  const records = noRecords();
  const {revision: latest} = await db
    .selectFrom('shops')
    .select('revision')
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
  for (let after = 0; after < latest; after += ROWS_AT_ONCE) {
    const rows = await db
      .selectFrom('changes')
      .select(['tableName', 'body'])
      .where('shopId', '=', shopId)
      .where('revision', '>', after)
      .where('revision', '<=', Math.min(after + ROWS_AT_ONCE, latest))
      .where('superseded', '=', 0)
      .orderBy('revision')
      .execute();
    for (const {tableName, body} of rows) {
      const record = openRecord<AnyRecord>(vault, shopId, body);
      // An edit can take an entry out of what is wanted, and its earlier version must then go too.
      if (tableName === 'entries' && !isWanted(record as Entry))
        records.entries.delete(record.id);
      else putRecord(records, tableName, record);
    }
    await setImmediate();
  }
  return ledgerOf(records);
}
