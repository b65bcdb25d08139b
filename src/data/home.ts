import {outstanding, type Outstanding} from '@domain/balances';
import type {NamedEntry} from '@domain/records';
import {moneyInAndOut, type MoneyInAndOut} from '@domain/wallets';
import type {Books} from './books';
import {latestFirst, withNames} from './entries';
import {listParties, type PartySummary} from './parties';
import {listWallets, type WalletWithBalance} from './wallets';

const RECENT_ENTRIES = 8;
const RECENT_CUSTOMERS = 10;
const ENTRIES_LOOKED_THROUGH = 100;

/** Money in and out are today's. */
export interface ShopAtAGlance extends Outstanding, MoneyInAndOut {
  customersPastDue: number;
  wallets: WalletWithBalance[];
  recentCustomers: PartySummary[];
  recent: NamedEntry[];
}

async function readRecentCustomers(
  books: Books,
  parties: PartySummary[],
): Promise<PartySummary[]> {
  const latest = await latestFirst(books.db)
    .select('partyId')
    .limit(ENTRIES_LOOKED_THROUGH)
    .execute();
  const ids = new Set(latest.map(entry => entry.partyId));
  const customers = parties.filter(
    party => party.type === 'customer' && ids.has(party.id),
  );
  return [...ids]
    .flatMap(id => customers.find(party => party.id === id) ?? [])
    .slice(0, RECENT_CUSTOMERS);
}

export async function readHome(books: Books): Promise<ShopAtAGlance> {
  const parties = await listParties(books);
  const moves = await books.db
    .selectFrom('walletDays')
    .select(['flow', 'amount'])
    .where('date', '=', books.today())
    .execute();
  return {
    ...outstanding(parties),
    ...moneyInAndOut(moves),
    customersPastDue: parties.filter(party => party.pastDue > 0).length,
    wallets: await listWallets(books),
    recentCustomers: await readRecentCustomers(books, parties),
    recent: await withNames(latestFirst(books.db).limit(RECENT_ENTRIES)),
  };
}
