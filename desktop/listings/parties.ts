import {
  dayCell,
  figureColumns,
  moneyCell,
  toneOf,
} from '@documents/reports/parts';
import type {Cell, ListingRow} from '@documents/reports/view';
import {accountRows, bySide} from '@domain/accountRows';
import {partyEffect} from '@domain/entries';
import {statementSourceIn} from '@domain/ledger';
import type {Entry, Party} from '@domain/records';
import type {AgedParty} from '@domain/reports/ageing';
import {balanceSide} from '@i18n/describe';
import type {Books} from '../books';
import {entryRow} from './entries';
import {paged, type PagedListing} from './paged';

export function partiesListing(
  books: Books,
  parties: AgedParty[],
): PagedListing {
  const {t, format} = books;
  const columns: PagedListing['columns'] = [
    {head: t('common.name'), look: 'wide'},
    {head: t('common.phone')},
    {head: t('parties.type')},
    ...figureColumns(
      t('ledger.pastDue'),
      t('parties.theyOwe'),
      t('parties.youOwe'),
    ),
  ];
  return paged({title: t('tabs.parties'), columns}, parties, party => ({
    key: party.id,
    behind: {kind: 'party', id: party.id},
    cells: [
      {text: party.name},
      {text: party.phone ? format.phone(party.phone) : ''},
      {text: t(`ledger.${party.type}`)},
      moneyCell(books, Math.abs(party.pastDue), 'late'),
      moneyCell(books, Math.max(party.balance, 0), 'good'),
      moneyCell(books, Math.max(-party.balance, 0), 'bad'),
    ],
  }));
}

/** A party's entries with the running balance, latest first. */
export function timelineListing(books: Books, party: Party): PagedListing {
  const {t, format, ledger, today} = books;
  const account = statementSourceIn(ledger, party, today);
  const rowsByEntry = new Map(
    accountRows(account).map(row => [row.entryId, row]),
  );

  /** A void entry has none. */
  function balanceAfter(entryId: string | null): Cell {
    const row = rowsByEntry.get(entryId);
    if (!row) return {text: ''};
    const balance = bySide(party.type, row.balance);
    return {
      ...moneyCell(books, balance, toneOf(balance)),
      text: format.parts(
        balanceSide(party.type, balance, t),
        balance !== 0 && format.amount(Math.abs(balance)),
      ),
    };
  }

  function entryStep(entry: Entry): ListingRow {
    const row = entryRow(
      books,
      entry,
      moneyCell(books, entry.total),
      moneyCell(books, partyEffect(entry)),
      balanceAfter(entry.id),
    );
    const [day, , ...rest] = row.cells;
    return {...row, cells: [day, ...rest]};
  }

  const steps = account.entries.map(entry => () => entryStep(entry));
  const opening = rowsByEntry.get(null);
  if (opening) {
    steps.splice(
      account.entries.filter(entry => entry.date < opening.date).length,
      0,
      () => ({
        key: 'opening',
        behind: null,
        cells: [
          dayCell(books, opening.date),
          {text: t('ledger.openingBalance')},
          moneyCell(books, Math.abs(party.openingBalance)),
          moneyCell(books, party.openingBalance),
          balanceAfter(null),
        ],
      }),
    );
  }
  const columns: PagedListing['columns'] = [
    {head: t('common.date')},
    {head: t('paper.details'), look: 'wide'},
    ...figureColumns(
      t('common.amount'),
      t('desktop.change'),
      t('paper.balance'),
    ),
  ];
  return paged({title: t('desktop.entries'), columns}, steps.reverse(), step =>
    step(),
  );
}
