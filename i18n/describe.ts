/** Puts entries and balances into the shopkeeper's words. */
import {isAdvance} from '@domain/balances';
import {isBill} from '@domain/entries';
import type {Paisa} from '@domain/money';
import type {NamedEntry, Party, PartyType} from '@domain/records';
import type {Format} from './format';
import type {Translate} from './translate';

/** "Bill A-102", "You got", "Cash out". */
export function entryTitle(entry: NamedEntry, t: Translate): string {
  const {kind, billNo, partyId} = entry;
  switch (kind) {
    case 'sale':
      return billNo ? t('ledger.billNo', {number: billNo}) : t('ledger.sale');
    case 'purchase':
      return billNo
        ? t('ledger.purchaseNo', {number: billNo})
        : t('ledger.purchase');
    case 'payment_in':
      return t(partyId ? 'ledger.youGot' : 'ledger.cashIn');
    case 'payment_out':
      return t(partyId ? 'ledger.youGave' : 'ledger.cashOut');
    case 'gave':
      return t(
        entry.reason === 'discount' ? 'ledger.discount' : 'ledger.youGave',
      );
    case 'got':
      return t(
        entry.reason === 'discount' ? 'ledger.discount' : 'ledger.youGot',
      );
    case 'transfer':
      return t('ledger.transfer');
    case 'stock_count':
      return t('ledger.stockCounted');
  }
}

/** Whom or what an entry is about: "Bilal", "Rent", "JazzCash to Cash". */
export function entrySubject(entry: NamedEntry, t: Translate): string {
  if (entry.partyName) return entry.partyName;
  switch (entry.kind) {
    case 'sale':
      return t('ledger.walkInSale');
    case 'purchase':
      return t('ledger.cashPurchase');
    case 'transfer':
      return t('ledger.fromTo', {
        from: entry.walletName ?? '',
        to: entry.toWalletName ?? '',
      });
    case 'stock_count':
      return entry.lines[0].description;
    default:
      return entry.note;
  }
}

/** How it was settled: "Cash", "Rs 400 paid", "On credit", "Goods". */
export function entryMeans(
  entry: NamedEntry,
  t: Translate,
  format: Format,
): string | null {
  if (isBill(entry.kind) && entry.paid < entry.total) {
    return entry.paid === 0
      ? t('ledger.onCredit')
      : t('ledger.amountPaid', {amount: format.money(entry.paid)});
  }
  if (entry.reason === 'goods')
    return entry.lines[0]?.description || t('ledger.goods');
  return entry.kind === 'transfer' ? null : entry.walletName;
}

/** Its total or, for a count, the quantity. */
export function entryFigure(entry: NamedEntry, format: Format): string {
  return entry.kind === 'stock_count'
    ? format.quantity(entry.lines[0].qty, entry.unit)
    : format.money(entry.total);
}

/** The words under a balance: "owes you", "you owe", "advance" or "settled". */
export function balanceSide(
  type: PartyType,
  balance: Paisa,
  t: Translate,
): string {
  if (balance === 0) return t('ledger.settled');
  if (isAdvance(type, balance)) return t('ledger.advance');
  return t(balance > 0 ? 'ledger.owesYou' : 'ledger.youOwe');
}

/** The words over a balance: "Bilal owes you". */
export function balanceSentence(
  {name, type}: Pick<Party, 'name' | 'type'>,
  balance: Paisa,
  t: Translate,
): string {
  if (balance === 0) return t('ledger.nothingDue');
  if (isAdvance(type, balance))
    return t(
      balance > 0 ? 'ledger.advanceWithName' : 'ledger.advanceFromName',
      {name},
    );
  return t(balance > 0 ? 'ledger.nameOwesYou' : 'ledger.youOweName', {name});
}

export const BUCKET_NAMES = [
  'ledger.bucket0',
  'ledger.bucket1',
  'ledger.bucket2',
  'ledger.bucket3',
] as const;
