import {sql} from 'kysely';

import type {Paisa} from '@domain/money';
import type {Wallet} from '@domain/records';
import type {Books} from './books';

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
