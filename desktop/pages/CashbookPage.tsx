import {useMemo, type ReactNode} from 'react';

import {byWallet} from '@documents/reports/cashFlow';
import {movesWithin} from '@domain/reports/cashFlow';
import {cashFlowIn} from '@domain/reports/fromLedger';
import {FLOWS_IN, FLOWS_OUT} from '@domain/wallets';
import {useBooks} from '../books';
import {ListExports} from '../components/Exports';
import {FilterChips, useFilter} from '../components/FilterChips';
import {Page} from '../components/Page';
import {PeriodBar, useReportPeriod} from '../components/PeriodBar';
import {SearchBox, useSearch} from '../components/SearchBox';
import {Table} from '../components/Table';
import {movementsListing} from '../listings/entries';
import {inPages} from '../listings/paged';
import {searchEntries} from '../searchEntries';

export function CashbookPage(): ReactNode {
  const books = useBooks();
  const {t, format, ledger} = books;
  const wallets = ledger.wallets.map(({id, name}) => ({
    value: id,
    label: name,
  }));
  const flows = [...FLOWS_IN, ...FLOWS_OUT].map(value => ({
    value,
    label: t(`reports.${value}`),
  }));
  const {value: walletId, label: walletName} =
    useFilter('walletId', wallets) ?? {};
  const {value: flow, label: flowName} = useFilter('flow', flows) ?? {};
  const search = useSearch();
  const chosen = useReportPeriod();
  const {period, problem} = chosen;

  const balances = useMemo(
    () => (problem ? null : cashFlowIn(ledger, period)),
    [ledger, period, problem],
  );
  const listing = useMemo(() => {
    const filter = {...period, walletId, flow};
    const moved = books.ledger.entries.filter(
      entry => movesWithin(entry, filter).length > 0,
    );
    return movementsListing(
      books,
      searchEntries(moved.reverse(), search, books.ledger),
    );
  }, [books, period, walletId, flow, search]);

  const title = t('tabs.cashbook');
  return (
    <Page
      title={title}
      actions={
        balances && (
          <ListExports
            title={title}
            listing={listing}
            period={period}
            narrowedTo={format.parts(walletName, flowName)}
          />
        )
      }>
      <PeriodBar {...chosen} />
      {balances && (
        <>
          <Table untitled listing={inPages(byWallet(balances, books))} />
          <div className="toolbar">
            <FilterChips
              name="walletId"
              choices={wallets}
              all={t('cashbook.allWallets')}
            />
            <SearchBox label={t('desktop.searchEntries')} />
          </div>
          <FilterChips name="flow" choices={flows} />
          <Table
            untitled
            listing={listing}
            empty={{
              icon: 'cashbook',
              title: t('paper.noEntries'),
              message: t('reports.noFlowBody'),
            }}
          />
        </>
      )}
    </Page>
  );
}
