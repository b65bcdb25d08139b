import type {Paisa} from './money';
import type {Entry} from './records';

export interface CashCorrection extends Pick<Entry, 'total' | 'paid'> {
  kind: 'payment_in' | 'payment_out';
}

/** The cash in or out that brings a wallet's balance to what was counted. Null if they tally. */
export function cashCorrection(
  balance: Paisa,
  counted: Paisa,
): CashCorrection | null {
  if (counted === balance) return null;
  const total = Math.abs(counted - balance);
  return {
    kind: counted > balance ? 'payment_in' : 'payment_out',
    total,
    paid: total,
  };
}
