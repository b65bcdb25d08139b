import {groupBy} from '@domain/groupBy';
import type {Change, Entry} from '@domain/records';
import {readRecords} from '../records';
import {anyOf, inBatches} from '../sql';
import type {Db} from '../tables';
import {updatePartyTotals, updateWalletTotals} from './moneyTotals';
import {rowOf} from './rows';
import {replayItems, updateStock} from './stockTotals';

async function updateTotals(
  tx: Db,
  before: Entry[],
  after: Entry[],
  timeZone: string,
): Promise<void> {
  await updatePartyTotals(tx, before, after);
  await updateWalletTotals(tx, before, after);
  await updateStock(tx, before, after, timeZone);
}

/**
 * Makes each record the one that stands, and brings every cached figure into line.
 * Saves and pulls both come through here, inside a transaction. Of two changes to one record, the later stands.
 */
export async function storeRecords(
  tx: Db,
  changes: readonly Change[],
  timeZone: string,
): Promise<void> {
  const latest = [
    ...new Map(
      changes.map(change => [`${change.table}/${change.record.id}`, change]),
    ).values(),
  ];
  const entries = latest.flatMap(change =>
    change.table === 'entries' ? [change.record] : [],
  );
  const items = latest.flatMap(change =>
    change.table === 'items' ? [change.record] : [],
  );
  const replacedItems = await readRecords(
    tx,
    'items',
    items.map(item => item.id),
  );
  const replaced = await readRecords(
    tx,
    'entries',
    entries.map(entry => entry.id),
  );

  for (const [table, ofTable] of groupBy(latest, change => change.table)) {
    const rows = ofTable.map(change => rowOf(table, change.record));
    await inBatches(rows, batch => tx.replaceInto(table).values(batch));
  }
  await replayItems(tx, replacedItems, items, timeZone);
  await updateTotals(tx, [...replaced.values()], entries, timeZone);
}

/** Takes entries off this phone: those that the server refused, or that its member may no longer see. */
export async function forgetEntries(
  tx: Db,
  ids: string[],
  timeZone: string,
): Promise<void> {
  const forgotten = await readRecords(tx, 'entries', ids);
  await tx.deleteFrom('entries').where('id', 'in', anyOf(ids)).execute();
  await updateTotals(tx, [...forgotten.values()], [], timeZone);
}
