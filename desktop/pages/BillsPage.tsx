import {useMemo, type ReactNode} from 'react';

import {PERIOD_WORDS} from '@documents/reports';
import {isBill} from '@domain/entries';
import {reportPeriod} from '@domain/reports/periods';
import {useBooks} from '../books';
import {ListExports} from '../components/Exports';
import {FilterChips, useFilter} from '../components/FilterChips';
import {Page} from '../components/Page';
import {PeriodBar, usePeriod} from '../components/PeriodBar';
import {SearchBox, useSearch} from '../components/SearchBox';
import {Table} from '../components/Table';
import {billsListing} from '../listings/entries';
import {searchEntries} from '../searchEntries';

const PERIODS = [
  'allTime',
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
] as const;
const WORDS = {...PERIOD_WORDS, allTime: 'statements.allTime'} as const;

export function BillsPage(): ReactNode {
  const books = useBooks();
  const {t, ledger, today, can} = books;
  const kinds = [
    {value: 'sale', label: t('reports.sales')},
    {value: 'purchase', label: t('reports.purchases')},
  ];
  const only = useFilter('only', kinds);
  const chosen = usePeriod(
    PERIODS.map(value => ({value, label: t(WORDS[value])})),
    'allTime',
    name =>
      name === 'allTime'
        ? {from: ledger.entries.at(0)?.date ?? today, to: today}
        : reportPeriod(name, today),
  );
  const {period, problem} = chosen;
  const search = useSearch();
  const kind = only?.value;
  const bills = useMemo(() => {
    const within = ledger.entries.filter(
      entry =>
        (kind ? entry.kind === kind : isBill(entry.kind)) &&
        entry.date >= period.from &&
        entry.date <= period.to,
    );
    return searchEntries(within.reverse(), search, ledger);
  }, [ledger, kind, period, search]);

  const title = t('desktop.bills');
  const listing = billsListing(books, bills);
  return (
    <Page
      title={title}
      subtitle={can('seeStock') ? undefined : t('desktop.onlyYours')}
      actions={
        !problem && (
          <ListExports
            title={title}
            listing={listing}
            period={period}
            narrowedTo={only?.label}
          />
        )
      }>
      <PeriodBar {...chosen} />
      <div className="toolbar">
        <FilterChips name="only" choices={kinds} />
        <SearchBox label={t('desktop.searchEntries')} />
      </div>
      {!problem && (
        <Table
          untitled
          listing={listing}
          empty={{
            icon: 'bills',
            title: t('desktop.noBills'),
            message: t('desktop.writeOnPhone'),
          }}
        />
      )}
    </Page>
  );
}
