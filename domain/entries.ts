import type {Paisa} from './money';
import type {Entry, EntryKind} from './records';
import {compareText} from './text';

type Place = Pick<Entry, 'date' | 'createdAt' | 'id'>;

/** Book order: by date, then by when it was entered, then by id. */
export function inBookOrder(a: Place, b: Place): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

export function isBill(kind: EntryKind): kind is 'sale' | 'purchase' {
  return kind === 'sale' || kind === 'purchase';
}

export function isPayment(kind: EntryKind): boolean {
  return kind === 'payment_in' || kind === 'payment_out';
}

/** What an entry adds to its party's balance. Above 0, the party owes the shop more. */
export function partyEffect({
  kind,
  total,
  paid,
  status,
}: Pick<Entry, 'kind' | 'total' | 'paid' | 'status'>): Paisa {
  if (status === 'void') return 0;
  switch (kind) {
    case 'sale':
      return total - paid;
    case 'purchase':
      return paid - total;
    case 'payment_out':
    case 'gave':
      return total;
    case 'payment_in':
    case 'got':
      return -total;
    case 'transfer':
    case 'stock_count':
      return 0;
  }
}
