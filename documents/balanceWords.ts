/** Balances, signed as in `accountRows`, in words for the party. None has a minus sign. */
import {bySide} from '@domain/accountRows';
import type {Paisa} from '@domain/money';
import type {Party, Shop} from '@domain/records';
import type {Wording} from './wording';

/** "You owe Noor General Store" */
export function whoOwes(
  {shop, party}: {shop: Shop; party: Party},
  balance: Paisa,
  {t}: Wording,
): string {
  if (balance === 0) return t('ledger.nothingDue');
  if (bySide(party.type, balance) > 0)
    return t('paper.youOweShop', {shop: shop.name});
  return party.type === 'customer'
    ? t('paper.yourAdvance')
    : t('paper.shopOwesYou', {shop: shop.name});
}

/** "2,350" or "200 advance" */
export function balanceFigure(balance: Paisa, {t, format}: Wording): string {
  const amount = format.amount(Math.abs(balance));
  return balance < 0 ? t('paper.inAdvance', {amount}) : amount;
}
