/** Half-written bills. Each has its entry's id from the start, so one that reached the book is never offered again. */
import type {BillKind} from '@domain/bills';
import type {Books} from '@/data/books';
import {readValue, writeValue} from '@/data/keptValues';
import {readRecords} from '@/data/records';
import type {Db} from '@/data/tables';
import {isBegun, type TypedBill} from './billForm';

const KEY = 'billDrafts';

/** The last one touched comes first. */
async function readDrafts(db: Db): Promise<TypedBill[]> {
  const drafts = (await readValue<TypedBill[]>(db, KEY)) ?? [];
  const saved = await readRecords(
    db,
    'entries',
    drafts.map(draft => draft.id),
  );
  return drafts.filter(draft => !saved.has(draft.id));
}

function replaceDraft(
  books: Books,
  id: string,
  replacements: TypedBill[],
): Promise<void> {
  return books.db.transaction().execute(async tx => {
    const others = (await readDrafts(tx)).filter(draft => draft.id !== id);
    await writeValue(tx, KEY, [...replacements, ...others]);
  });
}

export function keepDraft(books: Books, bill: TypedBill): Promise<void> {
  return replaceDraft(books, bill.id, isBegun(bill) ? [bill] : []);
}

export function discardDraft(books: Books, id: string): Promise<void> {
  return replaceDraft(books, id, []);
}

/** The bill to carry on with. Asked for a party, it is only ever that party's. */
export async function findDraft(
  books: Books,
  kind: BillKind,
  partyId?: string,
): Promise<TypedBill | undefined> {
  return (await readDrafts(books.db)).find(
    draft =>
      draft.kind === kind &&
      (partyId === undefined || draft.partyId === partyId),
  );
}
