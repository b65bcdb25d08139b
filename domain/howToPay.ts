import type {Paisa} from './money';
import {readUpiId} from './payTo';
import type {Shop, Wallet} from './records';

export interface HowToPay {
  amount: Paisa;
  ways: {name: string; payTo: string}[];
  /** What a QR code holds, so that a UPI app opens with the amount filled in. */
  upiLink: string | null;
}

function upiLink(shop: Shop, upiId: string, amount: Paisa): string {
  const rupees = (amount / 100).toFixed(2);
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(shop.name)}&am=${rupees}&cu=INR`;
}

/** Null unless something is owed to the shop. */
export function howToPay(
  shop: Shop,
  wallets: readonly Wallet[],
  amount: Paisa,
): HowToPay | null {
  if (amount <= 0) return null;
  const ways = wallets.flatMap(({name, payTo}) => (payTo ? {name, payTo} : []));
  const upi = ways.find(way => readUpiId(way.payTo) !== null);
  return {
    amount,
    ways,
    upiLink:
      upi && shop.currency === 'INR' ? upiLink(shop, upi.payTo, amount) : null,
  };
}
