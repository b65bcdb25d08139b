import {sql} from 'kysely';

import type {Day} from '@domain/days';
import type {Paisa} from '@domain/money';
import type {Entry, Wallet} from '@domain/records';
import {walletMoves} from '@domain/wallets';
import type {Books} from './books';
import {findRecord} from './records';
import type {Db} from './tables';

export interface WalletWithBalance extends Wallet {
  balance: Paisa;
}

/** Every wallet with its balance today: cash first, then in the order that they were added. */
export async function listWallets({
  db,
}: Pick<Books, 'db'>): Promise<WalletWithBalance[]> {
  const rows = await db
    .selectFrom('wallets')
    .leftJoin('walletTotals', 'walletId', 'id')
    .select(['body', 'amount'])
    .orderBy(sql`body ->> 'kind' != 'cash'`)
    .orderBy('id')
    .execute();
  return rows.map(row => {
    const wallet: Wallet = JSON.parse(row.body);
    return {...wallet, balance: wallet.openingBalance + (row.amount ?? 0)};
  });
}

/** The wallets with their balances at the end of a day. It works back from today, so earlier years cost nothing. */
export async function walletsOn(
  db: Db,
  wallets: WalletWithBalance[],
  day: Day,
): Promise<WalletWithBalance[]> {
  const movedSince = await db
    .selectFrom('walletDays')
    .select(({fn}) => ['walletId', fn.sum<Paisa>('amount').as('amount')])
    .where('date', '>', day)
    .groupBy('walletId')
    .execute();
  return wallets.map(wallet => {
    const moved = movedSince.find(row => row.walletId === wallet.id);
    return {...wallet, balance: wallet.balance - (moved?.amount ?? 0)};
  });
}

export interface WalletContext {
  /** The entry, if it is already in the book. */
  entry?: Entry;
  /** With the balances that they have without that entry. */
  wallets: WalletWithBalance[];
}

/** What a cashbook form needs to know. */
export function readWalletContext(
  books: Books,
  entryId: string,
): Promise<WalletContext> {
  return books.db.connection().execute(async db => {
    const entry = await findRecord(db, 'entries', entryId);
    const moves = entry ? walletMoves(entry) : [];
    const wallets = (await listWallets({db})).map(wallet => {
      const own = moves.find(move => move.walletId === wallet.id);
      return {...wallet, balance: wallet.balance - (own?.amount ?? 0)};
    });
    return {entry, wallets};
  });
}
