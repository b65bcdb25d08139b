import {dayAt, type Day} from '@domain/days';
import type {Member, Membership} from '@domain/members';
import type {Shop} from '@domain/records';
import type {OpenDatabase} from '@/services/database';
import {idMaker} from './ids';
import {BOOK_MIGRATIONS} from './migrations';
import {connect, prepareOrClose} from './sqlite';
import {storeRecords} from './store/storeRecords';
import type {BookTables, Db} from './tables';

/** One member's books, open on this phone. Every read and save takes this. */
export interface Books {
  db: Db;
  shopId: string;
  memberId: string;
  role: Member['role'];
  billLetter: string;
  timeZone: string;
  now(): Date;
  today(): Day;
  newId(): string;
  /** Each is called once a save is on disk. */
  saveListeners: Set<() => void>;
}

export interface BookServices {
  openDatabase: OpenDatabase;
  now(): Date;
  randomBytes(count: number): Uint8Array;
}

async function storeShopIfNew(db: Db, shop: Shop): Promise<void> {
  if (await db.selectFrom('shops').select('id').executeTakeFirst()) return;
  await db
    .transaction()
    .execute(tx =>
      storeRecords(tx, [{table: 'shops', record: shop}], shop.timeZone),
    );
}

/** Books that are closing can still hold their file's lock, so the next to open wait for this. */
let closing: Promise<unknown> = Promise.resolve();

/** Closes books that nobody waits for, even if they are still opening. */
export function abandonBooks(opening: Promise<Books>): void {
  closing = Promise.allSettled([closing, opening.then(({db}) => db.destroy())]);
}

/** Each member has a file of their own, so signing out loses nothing and the next number sees none of it. */
export async function openBooks(
  {openDatabase, now, randomBytes}: BookServices,
  {member, shop, billLetter}: Membership,
): Promise<Books> {
  await closing;
  const db = await connect<BookTables>(
    await openDatabase(`books-${member.id}.db`),
    BOOK_MIGRATIONS,
  );
  await prepareOrClose(db, () => storeShopIfNew(db, shop));

  return {
    db,
    shopId: shop.id,
    memberId: member.id,
    role: member.role,
    billLetter,
    timeZone: shop.timeZone,
    now,
    today: () => dayAt(now(), shop.timeZone),
    newId: idMaker(randomBytes),
    saveListeners: new Set(),
  };
}

/** Does what the user asked for in one transaction, and then tells the screens and the sync loop. */
export async function changeBooks<T>(
  books: Books,
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  const result = await books.db.transaction().execute(work);
  books.saveListeners.forEach(listener => listener());
  return result;
}
