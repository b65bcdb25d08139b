import {addDays} from '@domain/days';
import {
  billNoKey,
  DUPLICATE_WINDOW_DAYS,
  duplicateReason,
  type DuplicateCandidate,
  type DuplicateReason,
} from '@domain/duplicates';
import type {NamedEntry} from '@domain/records';
import type {Books} from './books';
import {latestFirst, withNames} from './entries';

export interface Duplicate {
  reason: DuplicateReason;
  earlier: NamedEntry;
}

/** The entry that a purchase, or a payment to a supplier, may be repeating. */
export async function findDuplicate(
  books: Books,
  entry: DuplicateCandidate,
): Promise<Duplicate | null> {
  if (
    entry.partyId === null ||
    (entry.kind !== 'purchase' && entry.kind !== 'payment_out')
  )
    return null;

  const sameNumber = await withNames(
    books.db
      .selectFrom('entries')
      .where('billNoKey', '=', billNoKey(entry.billNo) ?? ''),
  );
  const near = await withNames(
    latestFirst(books.db)
      .where('partyId', '=', entry.partyId)
      .where('date', '>=', addDays(entry.date, -DUPLICATE_WINDOW_DAYS))
      .where('date', '<=', addDays(entry.date, DUPLICATE_WINDOW_DAYS)),
  );
  for (const earlier of [...sameNumber, ...near]) {
    const reason = duplicateReason(entry, earlier);
    if (
      reason &&
      (entry.kind === 'purchase' || earlier.partyType === 'supplier')
    )
      return {reason, earlier};
  }
  return null;
}
