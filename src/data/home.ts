import {outstanding, type Outstanding} from '@domain/balances';
import type {NamedEntry} from '@domain/records';
import {moneyInAndOut, type MoneyInAndOut} from '@domain/wallets';
import type {Books} from './books';
import {latestFirst, withNames} from './entries';
import {listParties} from './parties';
import {listWallets, type WalletWithBalance} from './wallets';

const RECENT_ENTRIES = 8;

/** Money in and out are today's. */
export interface HomeFigures extends Outstanding, MoneyInAndOut {
  customersPastDue: number;
  wallets: WalletWithBalance[];
  recent: NamedEntry[];
}

export async function readHome(books: Books): Promise<HomeFigures> {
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
    recent: await withNames(latestFirst(books.db).limit(RECENT_ENTRIES)),
  };
}
