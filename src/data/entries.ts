import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';

import type {Entry, NamedEntry, Unsaved} from '@domain/records';
import {newEntry} from './blanks';
import type {Books} from './books';
import {findRecord, noLongerThere} from './records';
import type {BookTables, Db} from './tables';

export type EntryQuery = SelectQueryBuilder<BookTables, 'entries', object>;
export type EntryPlace = Pick<Entry, 'date' | 'createdAt' | 'id'>;

export interface Page<Row, Cursor> {
  rows: Row[];
  /** Where the next page starts, or null after the last. */
  next: Cursor | null;
}

export const ENTRIES_IN_PAGE = 50;

/** Entries from the latest back. With `before`, those that come earlier in the book than it. */
export function latestFirst(db: Db, before?: EntryPlace): EntryQuery {
  const query = db
    .selectFrom('entries')
    .orderBy('entries.date', 'desc')
    .orderBy('entries.createdAt', 'desc')
    .orderBy('entries.id', 'desc');
  if (!before) return query;
  return query.where(
    sql<SqlBool>`(entries.date, entries.createdAt, entries.id) < (${before.date}, ${before.createdAt}, ${before.id})`,
  );
}

/** Runs a query for entries, and adds their names. */
export async function withNames(query: EntryQuery): Promise<NamedEntry[]> {
  const rows = await query
    .select([
      'entries.body',
      sql`(select name from parties where id = entries.partyId)`.as(
        'partyName',
      ),
      sql`(select type from parties where id = entries.partyId)`.as(
        'partyType',
      ),
      sql`(
        select own.phone from parties as own
        join parties as twin on twin.nameKey = own.nameKey and twin.id != own.id
        where own.id = entries.partyId
      )`.as('twinPhone'),
      sql`(select body ->> 'name' from wallets where id = entries.walletId)`.as(
        'walletName',
      ),
      sql`(select body ->> 'name' from wallets where id = entries.toWalletId)`.as(
        'toWalletName',
      ),
      sql`(select body ->> 'unit' from items where id = entries.body ->> '$.lines[0].itemId')`.as(
        'unit',
      ),
    ])
    .execute();
  return rows.map(({body, ...names}) => Object.assign(JSON.parse(body), names));
}

export async function readEntry(
  books: Books,
  entryId: string,
): Promise<NamedEntry> {
  const [entry] = await withNames(
    books.db.selectFrom('entries').where('id', '=', entryId),
  );
  if (!entry) throw noLongerThere();
  return entry;
}

/** As much of an entry as its form asks for. */
export type EntryFields = Pick<Entry, 'id' | 'kind'> & Partial<Unsaved<Entry>>;

/** A new entry with these fields or, if the book has their id, that entry with them changed. */
export async function entryWith(
  books: Books,
  fields: EntryFields,
): Promise<Unsaved<Entry>> {
  const saved = await findRecord(books.db, 'entries', fields.id);
  // Saving it as active is refused if another phone has voided it meanwhile.
  return newEntry(books, {...saved, ...fields, status: 'active'});
}
