import {dayCell, figureColumns, moneyCell} from '@documents/reports/parts';
import type {Cell, Listing, ListingRow} from '@documents/reports/view';
import type {Entry} from '@domain/records';
import {moneyInAndOut, walletMoves, type MoneyInAndOut} from '@domain/wallets';
import {
  entryFigure,
  entryMeans,
  entrySubject,
  entryTitle,
} from '@i18n/describe';
import type {Books} from '../books';
import {paged, type PagedListing} from './paged';

const LONGEST_SUBJECT = 120;

/** A long note is cut short in a row. A spreadsheet, and the entry's own view, have it whole. */
function subjectCell(subject: string): Cell {
  const letters = [...subject];
  if (letters.length <= LONGEST_SUBJECT) return {text: subject};
  return {
    text: `${letters.slice(0, LONGEST_SUBJECT).join('')}…`,
    value: subject,
  };
}

/** Every listing of entries starts with when, what and with whom. */
export function entryColumns(
  {t}: Books,
  ...figures: string[]
): Listing['columns'] {
  return [
    {head: t('common.date')},
    {head: t('common.name'), look: 'wide'},
    {head: t('paper.details')},
    ...figureColumns(...figures),
  ];
}

export function entryRow(
  books: Books,
  record: Entry,
  ...figures: Cell[]
): ListingRow {
  const {t, format} = books;
  const entry = books.named(record);
  const isVoid = entry.status === 'void';
  const details = format.parts(
    entryTitle(entry, t),
    entry.kind === 'transfer' && format.money(entry.total),
    isVoid ? t('ledger.void') : entryMeans(entry, t, format),
  );
  return {
    key: entry.id,
    isVoid,
    behind: {kind: 'entry', id: entry.id},
    cells: [
      dayCell(books, entry.date),
      subjectCell(
        format.parts(
          entrySubject(entry, t),
          entry.twinPhone && format.phone(entry.twinPhone),
        ),
      ),
      {text: details},
      ...figures,
    ],
  };
}

export function recentListing(books: Books, entries: Entry[]): PagedListing {
  const {t, format, named} = books;
  return paged(
    {title: t('home.recent'), columns: entryColumns(books, t('common.amount'))},
    entries,
    entry => entryRow(books, entry, {text: entryFigure(named(entry), format)}),
  );
}

export function billsListing(books: Books, bills: Entry[]): PagedListing {
  const {t} = books;
  const columns = entryColumns(
    books,
    t('paper.billTotal'),
    t('entry.paid'),
    t('ledger.onCredit'),
  );
  return paged({title: t('desktop.bills'), columns}, bills, bill =>
    entryRow(
      books,
      bill,
      ...[bill.total, bill.paid, bill.total - bill.paid].map(amount =>
        moneyCell(books, amount),
      ),
    ),
  );
}

export function movementsListing(books: Books, entries: Entry[]): PagedListing {
  const {t} = books;
  const figures = ({moneyIn, moneyOut}: MoneyInAndOut): Cell[] => [
    moneyCell(books, moneyIn, 'good'),
    moneyCell(books, moneyOut, 'bad'),
  ];
  const heads = {
    title: t('desktop.entries'),
    columns: entryColumns(books, t('cashbook.moneyIn'), t('cashbook.moneyOut')),
    total: [
      {text: ''},
      {text: t('paper.total')},
      {text: ''},
      ...figures(moneyInAndOut(entries.flatMap(walletMoves))),
    ],
  };
  return paged(heads, entries, entry =>
    entryRow(books, entry, ...figures(moneyInAndOut(walletMoves(entry)))),
  );
}
