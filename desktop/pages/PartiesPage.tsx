import {useMemo, type ReactNode} from 'react';

import {searchParties} from '@domain/partySearch';
import {ageingIn} from '@domain/reports/fromLedger';
import {useBooks} from '../books';
import {byName} from '../byName';
import {ListExports} from '../components/Exports';
import {FilterChips, useFilter} from '../components/FilterChips';
import {Page} from '../components/Page';
import {SearchBox, useSearch} from '../components/SearchBox';
import {Table} from '../components/Table';
import {partiesListing} from '../listings/parties';

export function PartiesPage(): ReactNode {
  const books = useBooks();
  const {t, ledger, today} = books;
  const filters = [
    {value: 'customer', label: t('parties.customers')},
    {value: 'supplier', label: t('parties.suppliers')},
    {value: 'pastDue', label: t('ledger.pastDue')},
  ];
  const only = useFilter('only', filters);
  const parties = useMemo(
    () => byName(ageingIn(ledger, today).parties),
    [ledger, today],
  );
  const shown = searchParties(parties, useSearch()).filter(
    party =>
      !only ||
      (only.value === 'pastDue'
        ? party.pastDue !== 0
        : party.type === only.value),
  );

  const title = t('tabs.parties');
  const listing = partiesListing(books, shown);
  return (
    <Page
      title={title}
      actions={
        <ListExports title={title} listing={listing} narrowedTo={only?.label} />
      }>
      <div className="toolbar">
        <FilterChips name="only" choices={filters} />
        <SearchBox label={t('parties.search')} />
      </div>
      <Table
        untitled
        listing={listing}
        empty={{
          icon: 'parties',
          title: t('parties.noneInFilter'),
          message: t('desktop.writeOnPhone'),
        }}
      />
    </Page>
  );
}
