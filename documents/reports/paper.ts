import type {Day} from '@domain/days';
import {sumOf} from '@domain/decimals';
import {LIMITS} from '@domain/limits';
import type {Shop} from '@domain/records';
import {Refusal} from '@i18n/refusal';
import {NOTHING, type Block} from '../layout/blocks';
import type {Table} from '../layout/table';
import {figure, text, type TextStyle} from '../layout/text';
import {pagedHtml, type Paper} from '../pages';
import {figureStrip} from '../parts';
import {pdfName} from '../pdfName';
import type {Wording} from '../wording';
import {chartsBlock} from './paperCharts';
import type {Cell, Listing, ReportView} from './view';

/** No page holds more, so a longer report is refused before it is laid out. */
const MOST_ROWS_IN_PAGE = 30;

function tableOf(
  {title, columns, rows, total}: Listing,
  {typed}: Wording,
): Table {
  const blocks = (cells: Cell[], bold: boolean): Block[] =>
    cells.map((cell, at) => {
      if (cell.text === '') return NOTHING;
      const style: TextStyle =
        cell.tone === 'late' ? {bold: true, tone: 'late'} : {bold};
      const {look} = columns[at];
      // A phone number or a unit has nowhere to break.
      const staysWhole = look === 'end' || (!look && !cell.text.includes(' '));
      return staysWhole
        ? figure(cell.text, style)
        : text(typed(cell.text), style);
    });
  return {
    // The title stands in the heads, so that every page repeats it.
    columns: columns.map(column =>
      column.look === 'wide' ? {...column, head: title} : column,
    ),
    rows: [
      ...rows.map(row => ({cells: blocks(row.cells, false)})),
      ...(total ? [{cells: blocks(total, true), isTotal: true}] : []),
    ],
  };
}

export function reportFileName(
  shop: Shop,
  {title, scope = '', period: {from, to}}: ReportView,
): string {
  return pdfName(
    shop.name,
    `${title} ${scope}`,
    from === to ? to : `${from} to ${to}`,
  );
}

export function reportPaper(
  view: ReportView,
  {shop, logo, today}: {shop: Shop; logo: string | null; today: Day},
  wording: Wording,
): Paper {
  const {t, format} = wording;
  const heading = {
    shop,
    logo,
    title: view.title,
    when: view.when,
    note: t('paper.madeOn', {day: format.fullDay(today)}),
    subject: view.title,
  };
  const listings = view.listings();
  if (
    sumOf(listings, listing => listing.rows.length) >
    LIMITS.pagesInPdf * MOST_ROWS_IN_PAGE
  )
    throw new Refusal('statements.pdfTooLong');
  const sections = [
    view.scope ? text(view.scope, {size: 'heading', bold: true}) : null,
    view.figures.length > 0 && figureStrip(view.figures),
    view.empty && text(view.empty.title, {tone: 'muted', align: 'center'}),
    view.charts.length > 0 && chartsBlock(view.charts, wording),
    ...listings.map(
      listing => listing.rows.length > 0 && tableOf(listing, wording),
    ),
  ];
  return {
    html: pagedHtml(heading, sections, wording),
    name: reportFileName(shop, view),
  };
}
