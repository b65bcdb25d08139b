import {useMemo, type ReactNode} from 'react';

import {searchItems} from '@domain/itemSearch';
import {stockIn} from '@domain/reports/fromLedger';
import {LEVELS_SHOWN, stockLevel} from '@domain/stock';
import {useBooks} from '../books';
import {byName} from '../byName';
import {ListExports} from '../components/Exports';
import {FilterChips, useFilter} from '../components/FilterChips';
import {Page} from '../components/Page';
import {SearchBox, useSearch} from '../components/SearchBox';
import {Table} from '../components/Table';
import {itemsListing} from '../listings/items';

export function ItemsPage(): ReactNode {
  const books = useBooks();
  const {t, ledger, today} = books;
  const levels = [
    {value: 'low', label: t('items.low'), none: t('items.noneLow')},
    {
      value: 'negative',
      label: t('items.negative'),
      none: t('items.noneNegative'),
    },
  ] as const;
  const only = useFilter('only', levels);
  const items = useMemo(() => {
    const stocks = Object.fromEntries(
      stockIn(ledger, today).items.map(stock => [stock.id, stock]),
    );
    return byName(ledger.items.map(item => ({...item, ...stocks[item.id]})));
  }, [ledger, today]);
  const shown = searchItems(items, useSearch()).filter(item =>
    LEVELS_SHOWN[only?.value ?? 'all'].includes(
      stockLevel(item.qty, item.lowStockAt),
    ),
  );

  const title = t('tabs.items');
  const listing = itemsListing(books, shown);
  return (
    <Page
      title={title}
      actions={
        <ListExports title={title} listing={listing} narrowedTo={only?.label} />
      }>
      <div className="toolbar">
        <FilterChips name="only" choices={levels} />
        <SearchBox label={t('items.search')} />
      </div>
      <Table
        untitled
        listing={listing}
        empty={{icon: 'items', title: only?.none ?? t('items.emptyTitle')}}
      />
    </Page>
  );
}
