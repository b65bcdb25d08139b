import {isHidden, outstanding, type Outstanding} from '../balances';
import type {Day} from '../days';
import type {Paisa} from '../money';
import type {Party} from '../records';
import {compareText} from '../text';

export interface PartyBalance extends Pick<
  Party,
  'id' | 'name' | 'phone' | 'type' | 'deletedAt'
> {
  /** Above 0, the party owes the shop. */
  balance: Paisa;
}

export interface BalancesReport extends Outstanding {
  name: 'balances';
  day: Day;
  /** The largest balance first, on either side. */
  parties: PartyBalance[];
}

export function largestBalanceFirst(a: PartyBalance, b: PartyBalance): number {
  return Math.abs(b.balance) - Math.abs(a.balance) || compareText(a.id, b.id);
}

/** From each party's balance at the end of the day. */
export function balancesReport(
  day: Day,
  parties: readonly PartyBalance[],
): BalancesReport {
  return {
    name: 'balances',
    day,
    ...outstanding(parties),
    parties: parties
      .filter(party => !isHidden(party, party.balance))
      .sort(largestBalanceFirst),
  };
}
