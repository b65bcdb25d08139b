import {useMemo, type ReactNode} from 'react';

import {outstandingFigures} from '@documents/reports/balances';
import {cashFlowView} from '@documents/reports/cashFlow';
import {rankChart} from '@documents/reports/parts';
import {addDays} from '@domain/days';
import {ageingIn, balancesIn, cashFlowIn} from '@domain/reports/fromLedger';
import {useBooks} from '../books';
import {Charts} from '../components/Charts';
import {Figures} from '../components/Figures';
import {Page} from '../components/Page';
import {Table} from '../components/Table';
import {recentListing} from '../listings/entries';
import {linkTo} from '../route';

const RECENT_ENTRIES = 12;
const DAYS_CHARTED = 30;

function Totals(): ReactNode {
  const books = useBooks();
  const {t, format, ledger, today} = books;
  const {balances, lateCustomers, flow} = useMemo(
    () => ({
      balances: balancesIn(ledger, today),
      lateCustomers: ageingIn(ledger, today).parties.filter(
        party => party.pastDue > 0,
      ).length,
      flow: cashFlowIn(ledger, {
        from: addDays(today, 1 - DAYS_CHARTED),
        to: today,
      }),
    }),
    [ledger, today],
  );

  const {moneyIn = 0, moneyOut = 0} =
    flow.spans.find(span => span.from === today) ?? {};
  const todaysCashbook = linkTo('cashbook', {period: 'today'});
  const figures = [
    ...outstandingFigures(balances, books).map(figure => ({
      ...figure,
      link: linkTo('reports/balances'),
    })),
    {
      name: t('home.cashInToday'),
      amount: format.money(moneyIn),
      link: todaysCashbook,
    },
    {
      name: t('home.cashOutToday'),
      amount: format.money(moneyOut),
      link: todaysCashbook,
    },
  ];
  const wallets = flow.wallets.map(({wallet, closing}) => ({
    label: wallet.name,
    amount: closing,
  }));
  return (
    <>
      <Figures figures={figures} />
      {lateCustomers > 0 && (
        <a className="notice" href={linkTo('reports/ageing')}>
          {t('home.pastDue', {count: lateCustomers})}
        </a>
      )}
      <Charts
        charts={[
          ...cashFlowView(flow, books).charts,
          rankChart(books, t('cashbook.wallets'), wallets),
        ]}
      />
    </>
  );
}

export function OverviewPage(): ReactNode {
  const books = useBooks();
  const {t, format, ledger, today, can} = books;
  return (
    <Page title={t('desktop.overview')} subtitle={format.weekday(today)}>
      {can('viewReports') ? (
        <Totals />
      ) : (
        <p className="muted">{t('desktop.onlyYours')}</p>
      )}
      <Table
        listing={recentListing(
          books,
          ledger.entries.slice(-RECENT_ENTRIES).reverse(),
        )}
        empty={{
          icon: 'bills',
          title: t('parties.noEntriesTitle'),
          message: t('desktop.writeOnPhone'),
        }}
      />
    </Page>
  );
}
