import {partyEffect} from '@domain/entries';
import type {Paisa} from '@domain/money';
import type {Entry, Party, Wallet} from '@domain/records';
import type {Books} from './books';
import {readPartyBalance} from './parties';
import {findRecord} from './records';
import {listWallets} from './wallets';

export interface DealingContext {
  /** The entry, if it is already in the book. */
  entry?: Entry;
  party: Party;
  /** The party's balance without that entry. */
  balance: Paisa;
  wallets: Wallet[];
}

/** What the form for an entry needs to know. With no party given, it is the entry's own. */
export function readDealingContext(
  books: Books,
  entryId: string,
  partyId?: string,
): Promise<DealingContext> {
  return books.db.connection().execute(async db => {
    const entry = await findRecord(db, 'entries', entryId);
    const {party, balance} = await readPartyBalance(
      db,
      partyId ?? entry?.partyId ?? '',
    );
    const own = entry?.partyId === party.id ? partyEffect(entry) : 0;
    return {
      entry,
      party,
      balance: balance - own,
      wallets: await listWallets({db}),
    };
  });
}
