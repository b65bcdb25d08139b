import {sql, type RawBuilder, type SqlBool} from 'kysely';

import type {Period} from '@domain/days';
import {searchTerms, type SearchTerm} from '@domain/entrySearch';
import type {NamedEntry} from '@domain/records';
import {readAttachments, HAS_PHOTO} from './attachments';
import type {Books} from './books';
import {
  ENTRIES_IN_PAGE,
  latestFirst,
  withNames,
  type EntryPlace,
  type Page,
} from './entries';

type Condition = RawBuilder<SqlBool>;

/** Kinds as the screens name them: a payment is "You got" with a party, and "Cash in" without. */
const KINDS = {
  sale: sql<SqlBool>`kind = 'sale'`,
  purchase: sql<SqlBool>`kind = 'purchase'`,
  youGot: sql<SqlBool>`kind in ('got', 'payment_in') and partyId is not null`,
  youGave: sql<SqlBool>`kind in ('gave', 'payment_out') and partyId is not null`,
  cashIn: sql<SqlBool>`kind = 'payment_in' and partyId is null`,
  cashOut: sql<SqlBool>`kind = 'payment_out' and partyId is null`,
  transfer: sql<SqlBool>`kind = 'transfer'`,
  stockCounted: sql<SqlBool>`kind = 'stock_count'`,
};

export type SearchKind = keyof typeof KINDS;
export const SEARCH_KINDS = Object.keys(KINDS) as SearchKind[];

export interface SearchFilters {
  kind?: SearchKind;
  period?: Period;
  hasPhoto?: boolean;
}

export interface FoundEntry extends NamedEntry {
  photoCount: number;
}

/**
 * `instr` has no wildcards, so every character stands for itself. A line keeps the name that its item had
 * on the day, so the present name is reached through the stock's movements.
 */
function meets({text, amounts, billNoKeys}: SearchTerm): Condition {
  return sql`(
    instr(searchText, ${text})
    or total in (${sql.join(amounts)})
    or paid in (${sql.join(amounts)})
    or billNoKey in (${sql.join(billNoKeys)})
    or partyId in (select id from parties where instr(nameKey, ${text}))
    or id in (
      select id from stockMoves
      where itemId in (select id from items where instr(nameKey, ${text}))
    )
  )`;
}

/** A page of the entries that match what was typed, latest first. */
export async function searchEntries(
  books: Books,
  typed: string,
  {kind, period, hasPhoto}: SearchFilters = {},
  before?: EntryPlace,
): Promise<Page<FoundEntry, EntryPlace>> {
  let query = latestFirst(books.db, before).limit(ENTRIES_IN_PAGE);
  if (kind) query = query.where(KINDS[kind]);
  if (period)
    query = query
      .where('date', '>=', period.from)
      .where('date', '<=', period.to);
  if (hasPhoto) query = query.where(HAS_PHOTO);
  for (const term of searchTerms(typed)) query = query.where(meets(term));

  const entries = await withNames(query);
  const photos = await readAttachments(
    books,
    entries.map(entry => entry.id),
  );
  return {
    rows: entries.map(entry => ({
      ...entry,
      photoCount: photos.get(entry.id)?.length ?? 0,
    })),
    next: entries.at(ENTRIES_IN_PAGE - 1) ?? null,
  };
}
