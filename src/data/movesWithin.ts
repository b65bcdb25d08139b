import type {NamedEntry} from '@domain/records';
import type {MoveFilter} from '@domain/reports/cashFlow';
import type {Flow} from '@domain/wallets';
import type {Books} from './books';
import {
  ENTRIES_IN_PAGE,
  latestFirst,
  withNames,
  type EntryPlace,
  type EntryQuery,
  type Page,
} from './entries';

const OF_FLOW: Record<Flow, (query: EntryQuery) => EntryQuery> = {
  sales: query => query.where('kind', '=', 'sale'),
  purchases: query => query.where('kind', '=', 'purchase'),
  transfers: query => query.where('kind', '=', 'transfer'),
  collections: query =>
    query.where('kind', '=', 'payment_in').where('partyId', 'is not', null),
  otherIn: query =>
    query.where('kind', '=', 'payment_in').where('partyId', 'is', null),
  partyPayments: query =>
    query.where('kind', '=', 'payment_out').where('partyId', 'is not', null),
  otherOut: query =>
    query.where('kind', '=', 'payment_out').where('partyId', 'is', null),
};

/** A page of the entries behind a row of the cash flow report, latest first. */
export async function readMovesWithin(
  {db}: Books,
  {from, to, walletId, flow}: MoveFilter,
  before?: EntryPlace,
): Promise<Page<NamedEntry, EntryPlace>> {
  const paid = latestFirst(db, before)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('status', '=', 'active')
    .where('paid', '>', 0)
    .where(is =>
      walletId
        ? is('walletId', '=', walletId).or('toWalletId', '=', walletId)
        : is('kind', '!=', 'transfer'),
    )
    .limit(ENTRIES_IN_PAGE);
  const rows = await withNames(flow ? OF_FLOW[flow](paid) : paid);
  return {rows, next: rows.at(ENTRIES_IN_PAGE - 1) ?? null};
}
