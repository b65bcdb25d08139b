import type {Day} from './days';
import {sumOf} from './decimals';
import {partyEffect} from './entries';
import type {Paisa} from './money';
import type {Entry, Party, PartyType} from './records';

export type Opening = Pick<Party, 'openingBalance' | 'openingDate'>;

/** The opening balance counts from its own date. */
export function openingOn(
  {openingBalance, openingDate}: Opening,
  day: Day,
): Paisa {
  return openingDate !== null && openingDate <= day ? openingBalance : 0;
}

/** A party's balance at the end of a day, from their entries. Above 0, they owe the shop. */
export function balanceOn(
  party: Opening,
  entries: readonly Entry[],
  day: Day,
): Paisa {
  return (
    openingOn(party, day) +
    sumOf(entries, entry => (entry.date <= day ? partyEffect(entry) : 0))
  );
}

/** A balance on the unusual side: the shop owes a customer, or a supplier owes the shop. */
export function isAdvance(type: PartyType, balance: Paisa): boolean {
  return type === 'customer' ? balance < 0 : balance > 0;
}

/** A deleted party is hidden only while nothing is owed, so an entry that syncs late is never lost from view. */
export function isHidden(
  party: Pick<Party, 'deletedAt'>,
  balance: Paisa,
): boolean {
  return party.deletedAt !== null && balance === 0;
}

export interface Outstanding {
  receivable: Paisa;
  payable: Paisa;
}

/** One party is never netted against another. Both totals are 0 or above. */
export function outstanding(parties: readonly {balance: Paisa}[]): Outstanding {
  return {
    receivable: sumOf(parties, party => Math.max(party.balance, 0)),
    payable: sumOf(parties, party => Math.max(-party.balance, 0)),
  };
}
