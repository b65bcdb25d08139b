import type {Invoice} from '@domain/invoice';
import type {Wording} from './wording';

/** "You paid · Cash", as the party reads it. */
export function whoPaid(
  {kind, walletName}: Invoice,
  {t, format}: Wording,
): string {
  return format.parts(
    t(
      kind === 'payment_in'
        ? 'paper.payment_customer'
        : 'paper.payment_supplier',
    ),
    walletName,
  );
}

/** The same for what was paid with a bill. */
export function paidWithBill(
  {kind, paid, walletName}: Invoice,
  {t, format}: Wording,
): string {
  return format.parts(
    t(kind === 'sale' ? 'paper.paid_customer' : 'paper.paid_supplier'),
    paid > 0 && walletName,
  );
}
