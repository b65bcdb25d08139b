import {bySide} from '../accountRows';
import type {Ageing} from '../ageing';
import {isHidden} from '../balances';
import type {Day} from '../days';
import {sumOf} from '../decimals';
import type {Paisa} from '../money';
import type {PartyType} from '../records';
import {largestBalanceFirst, type PartyBalance} from './balances';

export type AgedParty = PartyBalance & Pick<Ageing, 'buckets' | 'pastDue'>;

/** What customers owe, or what suppliers are owed. The sums are 0 or above, and no advance is netted against them. */
export interface AgedDebts {
  parties: AgedParty[];
  buckets: Paisa[];
  pastDue: Paisa;
  total: Paisa;
}

export interface AgeingReport extends Record<PartyType, AgedDebts> {
  name: 'ageing';
  day: Day;
  /** Everyone, with the most past due first. */
  parties: AgedParty[];
}

function debtsOf(type: PartyType, all: readonly AgedParty[]): AgedDebts {
  const parties = all.filter(
    party => party.type === type && bySide(type, party.balance) > 0,
  );
  const sum = (amountOf: (party: AgedParty) => Paisa): Paisa =>
    Math.abs(sumOf(parties, amountOf));
  return {
    parties,
    buckets: [0, 1, 2, 3].map(at => sum(party => party.buckets[at])),
    pastDue: sum(party => party.pastDue),
    total: sum(party => party.balance),
  };
}

/** From each party's ageing at the end of the day. */
export function ageingReport(
  day: Day,
  aged: readonly AgedParty[],
): AgeingReport {
  const parties = aged
    .filter(party => !isHidden(party, party.balance))
    .sort(
      (a, b) =>
        Math.abs(b.pastDue) - Math.abs(a.pastDue) || largestBalanceFirst(a, b),
    );
  return {
    name: 'ageing',
    day,
    parties,
    customer: debtsOf('customer', parties),
    supplier: debtsOf('supplier', parties),
  };
}
