import type {Books} from './books';
import {readValue, writeValue} from './keptValues';
import type {Db} from './tables';

const KEY = 'nextBillNumber';
const FIRST_NUMBER = 101;

async function nextNumber(db: Db): Promise<number> {
  return (await readValue<number>(db, KEY)) ?? FIRST_NUMBER;
}

/** The number that this phone's next sale will get. */
export async function readNextBillNo(books: Books): Promise<string> {
  return `${books.billLetter}-${await nextNumber(books.db)}`;
}

export async function takeBillNo(tx: Db, billLetter: string): Promise<string> {
  const number = await nextNumber(tx);
  await writeValue(tx, KEY, number + 1);
  return `${billLetter}-${number}`;
}
