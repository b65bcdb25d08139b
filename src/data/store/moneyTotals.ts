/** Keeps the parties' and wallets' totals: what the entries did before is taken off, and what they do now is added. */
import {sql} from 'kysely';

import {partyEffect} from '@domain/entries';
import type {Entry} from '@domain/records';
import {walletMoves} from '@domain/wallets';
import {anyOf, inBatches} from '../sql';
import type {Db} from '../tables';

const ADD_TO_AMOUNT = {amount: sql<number>`amount + excluded.amount`};

function differences<T extends {amount: number}>(
  before: Entry[],
  after: Entry[],
  effects: (entry: Entry) => T[],
): T[] {
  const undone = before
    .flatMap(effects)
    .map(effect => ({...effect, amount: -effect.amount}));
  return [...undone, ...after.flatMap(effects)];
}

export async function updatePartyTotals(
  tx: Db,
  before: Entry[],
  after: Entry[],
): Promise<void> {
  const rows = differences(before, after, entry =>
    entry.partyId ? [{partyId: entry.partyId, amount: partyEffect(entry)}] : [],
  );
  if (rows.length === 0) return;

  await inBatches(rows, batch =>
    tx
      .insertInto('partyTotals')
      .values(batch)
      .onConflict(row => row.column('partyId').doUpdateSet(ADD_TO_AMOUNT)),
  );
  await tx
    .updateTable('partyTotals')
    .set({
      lastEntryDate: sql`(select max(date) from entries where partyId = partyTotals.partyId)`,
    })
    .where('partyId', 'in', anyOf(rows.map(row => row.partyId)))
    .execute();
}

export async function updateWalletTotals(
  tx: Db,
  before: Entry[],
  after: Entry[],
): Promise<void> {
  const moves = differences(before, after, entry =>
    walletMoves(entry).map(move => ({...move, date: entry.date})),
  );

  await inBatches(moves, batch =>
    tx
      .insertInto('walletDays')
      .values(batch)
      .onConflict(row =>
        row.columns(['date', 'walletId', 'flow']).doUpdateSet(ADD_TO_AMOUNT),
      ),
  );
  await inBatches(moves, batch =>
    tx
      .insertInto('walletTotals')
      .values(batch.map(({walletId, amount}) => ({walletId, amount})))
      .onConflict(row => row.column('walletId').doUpdateSet(ADD_TO_AMOUNT)),
  );
}
