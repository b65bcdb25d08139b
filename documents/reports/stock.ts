import type {StockReport, ValuedItem} from '@domain/reports/stock';
import type {Wording} from '../wording';
import {
  figureColumns,
  moneyCell,
  MOST_BARS,
  onDay,
  quantityCell,
  rankChart,
} from './parts';
import type {Listing, ReportView} from './view';

function shelves(
  title: string,
  items: ValuedItem[],
  wording: Wording,
): Listing {
  const {t, format} = wording;
  return {
    title,
    columns: [
      {head: t('paper.item'), look: 'wide'},
      ...figureColumns(t('paper.quantity')),
      {head: t('items.unit')},
      ...figureColumns(t('items.averageCost'), t('reports.value')),
    ],
    rows: items.map(({id, name, unit, qty, avgCost, value}) => ({
      key: id,
      cells: [
        {text: name},
        quantityCell(wording, qty, qty < 0 ? 'bad' : undefined),
        {text: unit},
        moneyCell(wording, Math.round(avgCost)),
        moneyCell(wording, value),
      ],
      summary: format.parts(
        format.quantity(qty, unit),
        t('items.costs', {amount: format.money(Math.round(avgCost))}),
      ),
      behind: {kind: 'item', id},
    })),
  };
}

export function stockView(
  {day, value, items}: StockReport,
  wording: Wording,
): ReportView {
  const {t, format} = wording;
  const held = items.filter(item => item.qty > 0);
  const negative = items.filter(item => item.qty < 0);
  const blank = {text: ''};
  const mostValuable = held
    .slice(0, MOST_BARS)
    .map(item => ({label: item.name, amount: item.value}));
  const listings = (): Listing[] =>
    [
      shelves(t('reports.belowZero'), negative, wording),
      {
        ...shelves(t('items.inStock'), held, wording),
        total: [
          {text: t('paper.total')},
          blank,
          blank,
          blank,
          moneyCell(wording, value),
        ],
      },
    ].filter(listing => listing.rows.length > 0);
  return {
    title: t('reports.stock'),
    ...onDay(wording, day),
    figures: [
      {name: t('items.stockValue'), amount: format.money(value)},
      {
        name: t('items.inStock'),
        amount: t('ledger.items', {count: held.length}),
      },
      {
        name: t('items.negative'),
        amount: t('ledger.items', {count: negative.length}),
        tone: negative.length > 0 ? 'bad' : undefined,
      },
    ],
    charts:
      value > 0
        ? [rankChart(wording, t('reports.mostValuable'), mostValuable)]
        : [],
    listings,
    empty:
      held.length + negative.length > 0
        ? null
        : {title: t('reports.noStockTitle'), message: t('items.emptyBody')},
  };
}
