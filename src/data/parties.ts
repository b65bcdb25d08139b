import {sql, type RawBuilder} from 'kysely';

import {
  ageBalance,
  ageingHorizon,
  pastDueOf,
  type Ageing,
} from '@domain/ageing';
import {isHidden} from '@domain/balances';
import type {Day} from '@domain/days';
import type {Paisa} from '@domain/money';
import type {Party} from '@domain/records';
import type {Books} from './books';
import {noLongerThere} from './records';
import {readColumns} from './sql';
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

const BALANCE = sql<Paisa>`(openingBalance + coalesce(partyTotals.amount, 0))`;

/** What a party's entries and opening balance have added to its balance within its credit days. */
function addedLately(today: Day): RawBuilder<Paisa> {
  const firstDay = sql`date(julianday(${today}) - creditDays)`;
  return sql`iif(${BALANCE} = 0, 0,
    (select coalesce(sum(partyEffect), 0) from entries
      where entries.partyId = parties.id and date >= ${firstDay} and sign(partyEffect) = sign(${BALANCE}))
    + iif(sign(openingBalance) = sign(${BALANCE}) and openingDate between ${firstDay} and ${today}, openingBalance, 0)
  )`;
}

/** Every party that is not hidden, by name, with its balance today. */
export async function listParties(books: Books): Promise<PartySummary[]> {
  const columns = [
    'id',
    'name',
    'nameKey',
    'phone',
    'type',
    'deletedAt',
    'lastEntryDate',
  ] as const;
  const byName = books.db
    .selectFrom('parties')
    .leftJoin('partyTotals', 'partyId', 'id')
    .select([
      ...columns,
      BALANCE.as('balance'),
      addedLately(books.today()).as('recent'),
    ])
    .orderBy('nameKey');
  const all = await readColumns(books.db, byName, [
    ...columns,
    'balance',
    'recent',
  ]);

  const shown = all.id
    .map((id, at) => ({
      id,
      name: all.name[at],
      nameKey: all.nameKey[at],
      phone: all.phone[at],
      type: all.type[at],
      deletedAt: all.deletedAt[at],
      lastEntryDate: all.lastEntryDate[at],
      balance: all.balance[at],
      pastDue: pastDueOf(all.type[at], all.balance[at], all.recent[at]),
      sharesName: false,
    }))
    .filter(party => !isHidden(party, party.balance));
  for (let at = 1; at < shown.length; at++) {
    if (shown[at - 1].nameKey === shown[at].nameKey) {
      shown[at - 1].sharesName = true;
      shown[at].sharesName = true;
    }
  }
  return shown;
}

export async function readPartyBalance(
  db: Db,
  partyId: string,
): Promise<Pick<PartyAccount, 'party' | 'balance'>> {
  const {body, balance} = await db
    .selectFrom('parties')
    .leftJoin('partyTotals', 'partyId', 'id')
    .select(['body', BALANCE.as('balance')])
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
