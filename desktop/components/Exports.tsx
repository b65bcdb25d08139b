import type {ReactNode} from 'react';

import {reportFileName, reportPaper} from '@documents/reports/paper';
import type {ReportView} from '@documents/reports/view';
import type {Period} from '@domain/days';
import {useBooks} from '../books';
import {saveCsv} from '../csv';
import {inFull, type PagedListing} from '../listings/paged';
import {Icon} from './Icon';
import {PaperButton} from './PaperButton';
import {useSearch} from './SearchBox';

export function Exports({
  view,
  quiet,
}: {
  view: ReportView;
  quiet?: boolean;
}): ReactNode {
  const books = useBooks();
  const {
    t,
    today,
    ledger: {shop},
  } = books;
  return (
    <>
      <button
        onClick={() =>
          saveCsv(
            reportFileName(shop, view).replace(/pdf$/, 'csv'),
            view.listings(),
          )
        }>
        <Icon name="download" />
        {t('desktop.exportCsv')}
      </button>
      <PaperButton
        quiet={quiet}
        label={t('reports.exportPdf')}
        make={logo => reportPaper(view, {shop, today, logo}, books)}
      />
    </>
  );
}

interface ListProps {
  title: string;
  listing: PagedListing;
  /** Today, unless told. */
  period?: Period;
  /** What the list was narrowed to. The paper says so, lest it be taken for the whole. */
  narrowedTo?: string;
}

/** Exports every page of a list, as it is searched and filtered. */
export function ListExports({
  title,
  listing,
  period,
  narrowedTo,
}: ListProps): ReactNode {
  const {format, today} = useBooks();
  const search = useSearch();
  const days = period ?? {from: today, to: today};
  const view = {
    title,
    period: days,
    when: format.period(days),
    scope: format.parts(narrowedTo, search && `“${search}”`),
    figures: [],
    charts: [],
    listings: () => [inFull(listing)],
    empty: null,
  };
  return listing.count > 0 && <Exports quiet view={view} />;
}
