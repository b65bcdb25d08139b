/** The month-end round: a statement to everyone who owes. */
import {daysFromTo, type Day} from './days';
import type {Paisa} from './money';

/** A statement that this phone handed to WhatsApp or the share sheet. */
export interface SharedStatement {
  day: Day;
  /** Its closing balance. Above 0, the party owed the shop. */
  balance: Paisa;
}

/** A round may take a few days, and run over the month's end. */
const DAYS_IN_ROUND = 7;

/** Those who owe: the most past due first, and then the largest balance. */
export function roundOrder<P extends {balance: Paisa; pastDue: Paisa}>(
  parties: readonly P[],
): P[] {
  return parties
    .filter(party => party.balance > 0)
    .sort((a, b) => b.pastDue - a.pastDue || b.balance - a.balance);
}

/** A party has had their turn if they got a statement today, or lately one whose balance still stands. */
export function hasHadTurn(
  shared: SharedStatement | undefined,
  balance: Paisa,
  today: Day,
): boolean {
  if (!shared) return false;
  const age = daysFromTo(shared.day, today);
  return age === 0 || (age < DAYS_IN_ROUND && shared.balance === balance);
}
