import {entryWith} from '@/data/entries';
import type {UnsavedChange} from '@domain/records';
import {newEntry} from '@/data/blanks';
import type {Books} from '@/data/books';
import type {Bill} from './billForm';

/** What a bill puts in the book: itself and, for change left on account, a payment. */
export async function billEntries(
  books: Books,
  {fields, onAccount}: Bill,
  paymentId: string,
): Promise<UnsavedChange[]> {
  const bill = await entryWith(books, fields);
  if (onAccount === 0) return [{table: 'entries', record: bill}];

  const payment = newEntry(books, {
    id: paymentId,
    kind: bill.kind === 'sale' ? 'payment_in' : 'payment_out',
    date: bill.date,
    partyId: bill.partyId,
    walletId: bill.walletId,
    total: onAccount,
    paid: onAccount,
    // A moment later, so that it follows its bill in the book.
    createdAt: new Date(books.now().getTime() + 1).toISOString(),
  });
  return [bill, payment].map(record => ({table: 'entries', record}));
}
