/** "You gave" and "You got": what the shopkeeper says, and the entry that it is stored as. */
import type {Paisa} from './money';
import {ONE_UNIT} from './quantity';
import type {Entry, PartyType, Wallet} from './records';
import {defaultWallet} from './wallets';

export type GaveOrGot = 'gave' | 'got';

export interface Dealing {
  direction: GaveOrGot;
  amount: Paisa;
  /** "goods", "discount", or the id of a wallet. */
  means: string;
  /** Which goods: "2 soaps, milk". */
  goods: string;
  /** A payment's cheque or transaction number. */
  reference: string;
}

type DealingFields = Pick<
  Entry,
  'kind' | 'total' | 'paid' | 'walletId' | 'reason' | 'billNo' | 'lines'
>;

export function dealingFields(
  {direction, amount, means, goods, reference}: Dealing,
  lineId: string,
): DealingFields {
  if (means === 'goods' || means === 'discount') {
    const line = {
      id: lineId,
      itemId: null,
      description: goods,
      qty: ONE_UNIT,
      unitPrice: amount,
      lineTotal: amount,
    };
    const lines = means === 'goods' && goods !== '' ? [line] : [];
    return {
      kind: direction,
      total: amount,
      paid: 0,
      walletId: null,
      reason: means,
      billNo: null,
      lines,
    };
  }
  const kind = direction === 'got' ? 'payment_in' : 'payment_out';
  return {
    kind,
    total: amount,
    paid: amount,
    walletId: means,
    reason: null,
    billNo: reference || null,
    lines: [],
  };
}

export function dealingOf(entry: DealingFields): Dealing {
  return {
    direction:
      entry.kind === 'got' || entry.kind === 'payment_in' ? 'got' : 'gave',
    amount: entry.total,
    means: entry.reason ?? entry.walletId ?? 'goods',
    goods: entry.lines[0]?.description ?? '',
    reference: entry.billNo ?? '',
  };
}

/** A customer is given goods and pays money. With a supplier it is the other way round. */
export function usualMeans(
  type: PartyType,
  direction: GaveOrGot,
  wallets: readonly Wallet[],
): string {
  const isMoney = (type === 'customer') === (direction === 'got');
  return (isMoney && defaultWallet(wallets)?.id) || 'goods';
}

/** The most that can be let go as a discount: what is owed on the side that this direction settles. */
export function owedAgainst(direction: GaveOrGot, balance: Paisa): Paisa {
  return Math.max(direction === 'got' ? balance : -balance, 0);
}
