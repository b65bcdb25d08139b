import {itemLine, withTotal} from '@domain/bills';
import type {Line, Wallet} from '@domain/records';
import type {Books} from '@/data/books';
import {readItem} from '@/data/items';
import {readRecord} from '@/data/records';
import {listWallets} from '@/data/wallets';
import type {NewBillParams, RouteParams} from '@/navigation/routes';
import {blankBill, typedBillOf, type TypedBill} from './billForm';
import {findDraft} from './drafts';

export interface OpenedBill {
  bill: TypedBill;
  from: 'new' | 'draft' | 'book';
  wallets: Wallet[];
}

async function firstLines(
  books: Books,
  {kind, line}: NewBillParams,
): Promise<Line[]> {
  if (!line) return [];
  const item = await readItem(books, line.itemId);
  return [withTotal(itemLine(books.newId(), kind, item), kind, line.lineTotal)];
}

/** What the editor starts with. A bill that arrives with something in it leaves any draft waiting. */
export async function openBill(
  books: Books,
  params: RouteParams['BillEditor'],
): Promise<OpenedBill> {
  const wallets = await listWallets(books);
  if ('entryId' in params) {
    const entry = await readRecord(books.db, 'entries', params.entryId);
    return {bill: typedBillOf(entry, wallets), from: 'book', wallets};
  }

  const {kind, partyId, line, typed, source = 'manual'} = params;
  const draft = !line && !typed && (await findDraft(books, kind, partyId));
  if (draft) return {bill: draft, from: 'draft', wallets};

  const bill = {
    ...blankBill(books.newId(), kind, wallets),
    ...typed,
    source,
    partyId: partyId ?? null,
    lines: await firstLines(books, params),
  };
  return {bill, from: 'new', wallets};
}
