import {figureColumns, moneyCell, quantityCell} from '@documents/reports/parts';
import type {Cell} from '@documents/reports/view';
import {printedLines} from '@domain/accountRows';
import {unitsIn} from '@domain/ledger';
import type {Entry, Item} from '@domain/records';
import type {ValuedItem} from '@domain/reports/stock';
import {openingStock, stockLevel, stockMoves, stockSteps} from '@domain/stock';
import type {Books} from '../books';
import {entryColumns, entryRow} from './entries';
import {paged, type PagedListing} from './paged';

function levelCell({t}: Books, item: Item & ValuedItem): Cell {
  const level = stockLevel(item.qty, item.lowStockAt);
  return level === 'enough'
    ? {text: ''}
    : {text: t(`items.${level}`), tone: 'bad'};
}

export function itemsListing(
  books: Books,
  items: (Item & ValuedItem)[],
): PagedListing {
  const {t} = books;
  const columns: PagedListing['columns'] = [
    {head: t('paper.item'), look: 'wide'},
    {head: t('common.note')},
    ...figureColumns(t('items.inStock')),
    {head: t('items.unit')},
    ...figureColumns(
      t('items.salePrice'),
      t('items.averageCost'),
      t('reports.value'),
    ),
  ];
  return paged({title: t('tabs.items'), columns}, items, item => ({
    key: item.id,
    behind: {kind: 'item', id: item.id},
    cells: [
      {text: item.name},
      levelCell(books, item),
      quantityCell(books, item.qty),
      {text: item.unit},
      ...[item.salePrice, Math.round(item.avgCost), item.value].map(amount =>
        moneyCell(books, amount),
      ),
    ],
  }));
}

/** An item's sales, purchases and counts with the stock that each left, latest first. */
export function stockMovesListing(
  books: Books,
  item: Item,
  entries: Entry[],
): PagedListing {
  const {t, ledger} = books;
  const byId = Object.fromEntries(entries.map(entry => [entry.id, entry]));
  const moves = entries
    .flatMap(stockMoves)
    .filter(move => move.itemId === item.id);

  const steps = stockSteps(openingStock(item), moves, ledger.shop.timeZone).map(
    ({move, before, after}) => ({
      entry: byId[move.id],
      lineNo: move.lineNo,
      change: after - before,
      left: after,
    }),
  );
  const columns = entryColumns(
    books,
    t('paper.rate'),
    t('desktop.change'),
    t('items.inStock'),
  );
  return paged(
    {title: t('desktop.entries'), columns},
    steps.reverse(),
    ({entry, lineNo, change, left}) => ({
      ...entryRow(
        books,
        entry,
        moneyCell(books, entry.lines[lineNo].unitPrice),
        quantityCell(books, change, change > 0 ? 'good' : undefined),
        quantityCell(books, left, left < 0 ? 'bad' : undefined),
      ),
      key: `${entry.id} ${lineNo}`,
    }),
  );
}

export function billLinesListing(books: Books, bill: Entry): PagedListing {
  const {t, format, ledger} = books;
  const lines = printedLines(bill, {
    wallets: ledger.wallets,
    units: unitsIn(ledger),
  });
  const columns: PagedListing['columns'] = [
    {head: t('paper.item'), look: 'wide'},
    ...figureColumns(t('paper.quantity'), t('paper.rate'), t('common.amount')),
  ];
  return paged(
    {title: t('tabs.items'), columns},
    [...lines.entries()],
    ([at, line]) => ({
      key: String(at),
      behind: null,
      cells: [
        {text: line.description || t('ledger.goods')},
        {text: format.quantity(line.qty, line.unit)},
        moneyCell(books, line.unitPrice),
        moneyCell(books, line.lineTotal),
      ],
    }),
  );
}
