import type {Entry, Unsaved} from '@domain/records';
import {newEntry} from '@/data/blanks';
import type {Books} from '@/data/books';
import {readRecords} from '@/data/records';
import type {Bill} from './billForm';

/** What a bill puts in the book: itself and, for change left on account, a payment. */
export async function billEntries(
  books: Books,
  {fields, onAccount}: Bill,
  paymentId: string,
): Promise<Unsaved<Entry>[]> {
  const saved = (await readRecords(books.db, 'entries', [fields.id])).get(
    fields.id,
  );
  // Saving it as active is refused if another phone has voided it meanwhile.
  const bill = newEntry(books, {...saved, ...fields, status: 'active'});
  if (onAccount === 0) return [bill];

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
  return [bill, payment];
}
