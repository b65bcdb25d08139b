import type {ReactNode} from 'react';

import {stockIn} from '@domain/reports/fromLedger';
import {useBooks} from '../books';
import {ListExports} from '../components/Exports';
import {Figures} from '../components/Figures';
import {DeadEnd, Page} from '../components/Page';
import {Table} from '../components/Table';
import {stockMovesListing} from '../listings/items';

export function ItemStockPage({id}: {id: string}): ReactNode {
  const books = useBooks();
  const {t, format, ledger, today} = books;
  const item = ledger.items.find(each => each.id === id);
  if (!item) return <DeadEnd why="server.not_found" />;

  const entries = ledger.entries.filter(entry =>
    entry.lines.some(line => line.itemId === id),
  );
  const [{qty, avgCost, value}] = stockIn(
    {...ledger, entries, items: [item]},
    today,
  ).items;
  const listing = stockMovesListing(books, item, entries);
  return (
    <Page
      title={item.name}
      subtitle={format.parts(
        t('items.sellsAt', {amount: format.money(item.salePrice)}),
        `${t('items.openingStock')} ${format.quantity(item.openingQty, item.unit)}`,
      )}
      actions={
        <ListExports
          title={t('paper.item')}
          listing={listing}
          narrowedTo={item.name}
        />
      }>
      {qty < 0 && <p className="notice">{t('items.negativeAdvice')}</p>}
      <Figures
        figures={[
          {name: t('items.inStock'), amount: format.quantity(qty, item.unit)},
          {
            name: t('items.averageCost'),
            amount: format.money(Math.round(avgCost)),
          },
          {name: t('items.stockValue'), amount: format.money(value)},
        ]}
      />
      <Table
        listing={listing}
        empty={{
          icon: 'items',
          title: t('items.noMovesTitle'),
          message: t('items.noMovesBody'),
        }}
      />
    </Page>
  );
}
