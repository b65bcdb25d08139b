import type {Unsaved, Wallet} from '@domain/records';
import {newWallet} from './blanks';
import type {Books} from './books';
import {save} from './save';
import {listWallets} from './wallets';

/** The Cash wallet that a shop starts with. Its id follows from the shop's, so two phones can't each add one. */
export function firstWallet(
  books: Books,
  fields: Pick<Wallet, 'name' | 'openingBalance'>,
): Unsaved<Wallet> {
  const id = `${books.shopId.slice(0, -12)}000000000000`;
  return newWallet(books, {...fields, id, kind: 'cash'});
}

/** For an owner whose first phone was lost before it had sent anything. */
export async function addWalletIfNone(
  books: Books,
  name: string,
): Promise<void> {
  if ((await listWallets(books)).length > 0) return;
  // Stamped long ago, so that the first phone's, with its opening cash, wins if it ever arrives.
  const longAgo = {...books, now: () => new Date(0)};
  await save(longAgo, 'wallets', firstWallet(books, {name, openingBalance: 0}));
}
