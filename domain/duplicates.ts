import {daysFromTo} from './days';
import type {Entry} from './records';
import {searchKey} from './text';

/** Two equal amounts this many days apart, or fewer, may be the same bill. */
export const DUPLICATE_WINDOW_DAYS = 3;

export type DuplicateCandidate = Pick<
  Entry,
  'id' | 'kind' | 'partyId' | 'billNo' | 'total' | 'date'
>;
export type DuplicateReason = 'sameNumber' | 'sameAmount';

/** A bill number without case, spaces, punctuation, leading zeros or the digits' script: "INV-007" is "inv7". */
export function billNoKey(billNo: string | null): string | null {
  const parts = searchKey(billNo ?? '').match(/\d+|[\p{L}\p{M}]+/gu);
  return parts && parts.map(part => part.replace(/^0+(?=\d)/, '')).join('');
}

/** Why a supplier's bill or payment may be one that is already in the book. */
export function duplicateReason(
  entry: DuplicateCandidate,
  earlier: Entry,
): DuplicateReason | null {
  const comparable =
    earlier.id !== entry.id &&
    earlier.status === 'active' &&
    earlier.kind === entry.kind &&
    entry.partyId !== null &&
    earlier.partyId === entry.partyId;
  if (!comparable) return null;

  const key = billNoKey(entry.billNo);
  if (key !== null && key === billNoKey(earlier.billNo)) return 'sameNumber';
  const near =
    Math.abs(daysFromTo(earlier.date, entry.date)) <= DUPLICATE_WINDOW_DAYS;
  return near && earlier.total === entry.total ? 'sameAmount' : null;
}
