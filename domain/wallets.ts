import {sumOf} from './decimals';
import type {Paisa} from './money';
import type {Entry, Unsaved, Wallet} from './records';

export const FLOWS_IN = ['sales', 'collections', 'otherIn'] as const;
export const FLOWS_OUT = ['purchases', 'partyPayments', 'otherOut'] as const;

/** Why money moved. A transfer moves it between wallets, and is neither in nor out. */
export type Flow =
  (typeof FLOWS_IN)[number] | (typeof FLOWS_OUT)[number] | 'transfers';

export interface WalletMove {
  walletId: string;
  flow: Flow;
  /** Above 0, money came into the wallet. */
  amount: Paisa;
}

/** What an entry does to the wallets. */
export function walletMoves({
  kind,
  status,
  paid,
  partyId,
  walletId,
  toWalletId,
}: Unsaved<Entry>): WalletMove[] {
  if (status === 'void' || paid === 0 || walletId === null) return [];
  if (toWalletId !== null) {
    return [
      {walletId, flow: 'transfers', amount: -paid},
      {walletId: toWalletId, flow: 'transfers', amount: paid},
    ];
  }
  switch (kind) {
    case 'sale':
      return [{walletId, flow: 'sales', amount: paid}];
    case 'purchase':
      return [{walletId, flow: 'purchases', amount: -paid}];
    case 'payment_in':
      return [
        {walletId, flow: partyId ? 'collections' : 'otherIn', amount: paid},
      ];
    case 'payment_out':
      return [
        {walletId, flow: partyId ? 'partyPayments' : 'otherOut', amount: -paid},
      ];
    default:
      return [];
  }
}

export interface MoneyInAndOut {
  moneyIn: Paisa;
  moneyOut: Paisa;
}

/** Both are 0 or above. Transfers are left out. */
export function moneyInAndOut(
  moves: readonly Pick<WalletMove, 'flow' | 'amount'>[],
): MoneyInAndOut {
  const flowing = moves.filter(move => move.flow !== 'transfers');
  return {
    moneyIn: sumOf(flowing, move => Math.max(move.amount, 0)),
    moneyOut: sumOf(flowing, move => Math.max(-move.amount, 0)),
  };
}

/** The wallet that a form starts on: the cash drawer. */
export function defaultWallet<W extends Pick<Wallet, 'kind'>>(
  wallets: readonly W[],
): W | undefined {
  return wallets.find(wallet => wallet.kind === 'cash') ?? wallets[0];
}
