import {useMemo, type ReactNode} from 'react';

import {reportView} from '@documents/reports';
import type {Listing, ReportView} from '@documents/reports/view';
import {REPORT_NAMES} from '@domain/reports';
import {reportIn} from '@domain/reports/fromLedger';
import {searchKey} from '@domain/text';
import {useBooks} from '../books';
import {Blank, NoMatch} from '../components/Blank';
import {Charts} from '../components/Charts';
import {Exports} from '../components/Exports';
import {Figures} from '../components/Figures';
import {Page} from '../components/Page';
import {PeriodBar, useReportPeriod} from '../components/PeriodBar';
import {SearchBox, useSearch} from '../components/SearchBox';
import {Table} from '../components/Table';
import {inPages} from '../listings/paged';
import {linkTo, useRoute} from '../route';

/** The total is left off, since it is not the sum of the rows that match. */
function matching(listing: Listing, key: string): Listing {
  return {
    ...listing,
    total: undefined,
    rows: listing.rows.filter(row =>
      searchKey(row.cells[0].text).includes(key),
    ),
  };
}

function tables(listings: Listing[]): ReactNode {
  return listings.map(listing => (
    <Table key={listing.title} listing={inPages(listing)} />
  ));
}

function Report({view}: {view: ReportView}): ReactNode {
  const listings = useMemo(() => view.listings(), [view]);
  const key = searchKey(useSearch());
  if (key !== '') {
    const found = listings.map(listing => matching(listing, key));
    return found.some(listing => listing.rows.length > 0) ? (
      tables(found)
    ) : (
      <NoMatch />
    );
  }
  return (
    <>
      {view.empty ? (
        <Blank icon="reports" {...view.empty} />
      ) : (
        <Figures figures={view.figures} />
      )}
      <Charts charts={view.charts} />
      {tables(listings)}
    </>
  );
}

export function ReportsPage(): ReactNode {
  const books = useBooks();
  const {t} = books;
  const {id, choices} = useRoute();
  const name = REPORT_NAMES.find(each => each === id) ?? REPORT_NAMES[0];
  const chosen = useReportPeriod();
  const {period, problem} = chosen;
  const view = useMemo(
    () =>
      problem ? null : reportView(reportIn(books.ledger, name, period), books),
    [books, name, period, problem],
  );
  return (
    <Page
      title={t(`reports.${name}`)}
      subtitle={view?.when ?? t('tabs.reports')}
      actions={view && <Exports view={view} />}>
      <div className="toolbar">
        <nav aria-label={t('tabs.reports')} className="tabs">
          {REPORT_NAMES.map(each => (
            <a
              key={each}
              href={linkTo(`reports/${each}`, {...choices, search: undefined})}
              aria-current={each === name && 'page'}>
              {t(`reports.${each}`)}
            </a>
          ))}
        </nav>
        <SearchBox label={t('desktop.searchReport')} />
      </div>
      <PeriodBar {...chosen} />
      {view && <Report view={view} />}
    </Page>
  );
}
