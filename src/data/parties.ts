import {sql} from 'kysely';

import {
  ageBalance,
  ageingHorizon,
  pastDueOf,
  type Ageing,
} from '@domain/ageing';
import {isHidden} from '@domain/balances';
import type {Day} from '@domain/days';
import {groupBy} from '@domain/groupBy';
import type {Paisa} from '@domain/money';
import type {Party} from '@domain/records';
import type {Books} from './books';
import {noLongerThere} from './records';
import type {Db} from './tables';

export interface PartySummary extends Pick<
  Party,
  'id' | 'name' | 'phone' | 'type'
> {
  nameKey: string;
  balance: Paisa;
  /** Signed as the balance is. */
  pastDue: Paisa;
  lastEntryDate: Day | null;
  /** Another party has the same name, so show the number too. */
  sharesName: boolean;
}

export interface PartyAccount extends Pick<Ageing, 'buckets' | 'pastDue'> {
  party: Party;
  balance: Paisa;
}

const BALANCE = sql<Paisa>`openingBalance + coalesce(partyTotals.amount, 0)`.as(
  'balance',
);

/** The entries and opening balances that are still within their party's credit days, by party. */
async function readPostingsNotYetDue(
  db: Db,
  today: Day,
): Promise<Map<string, {amount: Paisa}[]>> {
  // Left to itself, SQLite reads all of the index by party, which has every column needed.
  const {rows} = await sql<{partyId: string; amount: Paisa}>`
    select entries.partyId, partyEffect as amount
    from entries indexed by entriesInBookOrder cross join parties on parties.id = entries.partyId
    where date >= date(${today}, -(select max(creditDays) from parties) || ' days')
      and date >= date(${today}, -creditDays || ' days')
    union all
    select id, openingBalance from parties
    where openingDate <= ${today} and openingDate >= date(${today}, -creditDays || ' days')
  `.execute(db);
  return groupBy(rows, row => row.partyId);
}

/** Every party that is not hidden, by name, with its balance today. */
export function listParties(books: Books): Promise<PartySummary[]> {
  const today = books.today();
  return books.db.connection().execute(async db => {
    const rows = await db
      .selectFrom('parties')
      .leftJoin('partyTotals', 'partyId', 'id')
      .select([
        'id',
        'name',
        'nameKey',
        'phone',
        'type',

        'deletedAt',
        'lastEntryDate',
        BALANCE,
      ])
      .orderBy('nameKey')
      .execute();
    const recent = await readPostingsNotYetDue(db, today);

    const shown = rows.filter(row => !isHidden(row, row.balance));
    return shown.map((row, at) =>
      Object.assign(row, {
        pastDue: pastDueOf(row.type, row.balance, recent.get(row.id) ?? []),
        sharesName:
          shown[at - 1]?.nameKey === row.nameKey ||
          shown[at + 1]?.nameKey === row.nameKey,
      }),
    );
  });
}

export async function readPartyBalance(
  db: Db,
  partyId: string,
): Promise<Pick<PartyAccount, 'party' | 'balance'>> {
  const {body, balance} = await db
    .selectFrom('parties')
    .leftJoin('partyTotals', 'partyId', 'id')
    .select(['body', BALANCE])
    .where('id', '=', partyId)
    .executeTakeFirstOrThrow(noLongerThere);
  return {party: JSON.parse(body), balance};
}

/** One party with its balance and ageing today. */
export function readPartyAccount(
  books: Books,
  partyId: string,
): Promise<PartyAccount> {
  const today = books.today();
  return books.db.connection().execute(async db => {
    const {party, balance} = await readPartyBalance(db, partyId);
    const postings = await db
      .selectFrom('entries')
      .select(['id as entryId', 'date', 'partyEffect as amount'])
      .where('partyId', '=', partyId)
      .where('date', '>=', ageingHorizon(party, today))
      .orderBy('date')
      .execute();
    const {buckets, pastDue} = ageBalance(party, balance, postings, today);
    return {party, balance, buckets, pastDue};
  });
}
