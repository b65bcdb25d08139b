import {addDays, type Day} from '@domain/days';
import {sumOf} from '@domain/decimals';
import type {Paisa} from '@domain/money';
import type {NamedEntry} from '@domain/records';
import {moneyInAndOut, walletMoves, type MoneyInAndOut} from '@domain/wallets';
import type {Books} from './books';
import {latestFirst, withNames} from './entries';
import {listWallets, type WalletWithBalance, walletsOn} from './wallets';

export interface Movement extends MoneyInAndOut {
  entry: NamedEntry;
  /** What it added to the wallets asked about: 0 if it is void, or a transfer among them. */
  change: Paisa;
}

export interface CashbookDay extends MoneyInAndOut {
  day: Day;
  /** Every wallet, with its balance today. */
  wallets: WalletWithBalance[];
  /** The one wallet that the rest is about, if not all. */
  wallet?: WalletWithBalance;
  opening: Paisa;
  /** Transfers in, less transfers out. */
  transfers: Paisa;
  closing: Paisa;
  /** Latest first. */
  movements: Movement[];
}

/** One day of all wallets, or of one. */
export function readCashbookDay(
  books: Books,
  day: Day,
  walletId?: string,
): Promise<CashbookDay> {
  const isAsked = (id: string | null): boolean => !walletId || id === walletId;
  const sumAsked = (moves: {walletId: string; amount: Paisa}[]): Paisa =>
    sumOf(moves, move => (isAsked(move.walletId) ? move.amount : 0));

  return books.db.connection().execute(async db => {
    const wallets = await listWallets({db});
    const atOpening = await walletsOn(db, wallets, addDays(day, -1));
    const paid = await withNames(
      latestFirst(db).where('date', '=', day).where('paid', '>', 0),
    );

    const entries = paid.filter(
      entry => isAsked(entry.walletId) || isAsked(entry.toWalletId),
    );
    const moves = entries.flatMap(walletMoves);
    const opening = sumOf(atOpening, each =>
      isAsked(each.id) ? each.balance : 0,
    );
    return {
      day,
      wallets,
      wallet: wallets.find(each => each.id === walletId),
      opening,
      ...moneyInAndOut(moves),
      transfers: sumAsked(moves.filter(move => move.flow === 'transfers')),
      closing: opening + sumAsked(moves),
      movements: entries.map(entry => {
        const own = walletMoves(entry);
        return {entry, change: sumAsked(own), ...moneyInAndOut(own)};
      }),
    };
  });
}
