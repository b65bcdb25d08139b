import {saveAll} from '@/data/save';
import {billEntries} from '@/features/bills/billEntries';
import {blankBill} from '@/features/bills/billForm';
import {billSchema} from '@/features/bills/billSchema';

/** A bill as the editor holds it: a sale, unless told. */
export function typedBill(shop, typed) {
  return {...blankBill(shop.books.newId(), 'sale', [shop.cash]), ...typed};
}

/** Saves as the editor does, and gives the entries. */
export async function saveTypedBill({books}, typed) {
  const bill = billSchema(books.today()).parse(typed);
  const entries = await billEntries(books, bill, books.newId());
  await saveAll(books, entries);
  return entries.map(({record}) => record);
}
