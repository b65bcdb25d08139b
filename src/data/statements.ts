import {sql} from 'kysely';

import type {Names} from '@domain/accountRows';
import type {Entry} from '@domain/records';
import type {StatementSource} from '@domain/statement';
import type {Books} from './books';
import {latestFirst} from './entries';
import {fromBodies, readRecord} from './records';
import {anyOf} from './sql';
import type {Db} from './tables';
import {listWallets} from './wallets';

async function readPartyEntries(db: Db, partyId: string): Promise<Entry[]> {
  const rows = await latestFirst(db)
    .select('body')
    .where('partyId', '=', partyId)
    .execute();
  return fromBodies<Entry>(rows).reverse();
}

export async function readNames(
  db: Db,
  entries: readonly Entry[],
): Promise<Names> {
  const itemIds = new Set<string>();
  for (const {lines} of entries)
    for (const {itemId} of lines) if (itemId) itemIds.add(itemId);
  const items = await db
    .selectFrom('items')
    .select(['id', sql<string>`body ->> 'unit'`.as('unit')])
    .where('id', 'in', anyOf(itemIds))
    .execute();
  return {
    wallets: await listWallets({db}),
    units: Object.fromEntries(items.map(item => [item.id, item.unit])),
  };
}

/** All that a party's statement for any period is made from. */
export function readStatementSource(
  books: Books,
  partyId: string,
): Promise<StatementSource> {
  return books.db.connection().execute(async db => {
    const entries = await readPartyEntries(db, partyId);
    return {
      shop: await readRecord(db, 'shops', books.shopId),
      party: await readRecord(db, 'parties', partyId),
      entries,
      today: books.today(),
      ...(await readNames(db, entries)),
    };
  });
}
