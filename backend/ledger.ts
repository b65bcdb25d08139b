import {setImmediate} from 'node:timers/promises';

import {ledgerOf, noRecords, putRecord, type Ledger} from '@domain/ledger';
import type {Parts} from './parts';
import {readSince, type Log} from './sync/log';

const ROWS_AT_ONCE = 1000;

/** Reads a page at a time, so that other requests are served in between. */
async function readLedger(log: Log, revision: number): Promise<Ledger> {
  const records = noRecords();
  for (let since = 0; since < revision; since += ROWS_AT_ONCE) {
    const limit = Math.min(ROWS_AT_ONCE, revision - since);
    for (const {table, record, superseded} of await readSince(
      log,
      since,
      limit,
    ))
      if (!superseded) putRecord(records, table, record);
    await setImmediate();
  }
  return ledgerOf(records);
}

/**
 * Gives a shop's standing records. Decrypting them is most of a report's work, and reports are asked for
 * together, so the last ledger is kept until its shop changes or another shop asks.
 */
export function ledgerReader({
  db,
  vault,
}: Parts): (shopId: string) => Promise<Ledger> {
  let kept: {lastChange: Buffer; ledger: Ledger} | null = null;

  return async shopId => {
    // A revision's number can come round again after a restore. Its sealed body never does.
    const {revision, body: lastChange} = await db
      .selectFrom('changes')
      .select(['revision', 'body'])
      .where('shopId', '=', shopId)
      .orderBy('revision', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    if (!kept?.lastChange.equals(lastChange)) {
      // Let go of first, so that two large books are not held at once.
      kept = null;
      kept = {
        lastChange,
        ledger: await readLedger({db, vault, shopId}, revision),
      };
    }
    return kept.ledger;
  };
}
