import {stringify} from 'csv-stringify/browser/esm/sync';

import type {Cell, Listing} from '@documents/reports/view';
import {tidyLine} from '@domain/text';

function fieldOf({text, value}: Cell, isVoid = false): string | number {
  if (typeof value !== 'number') return tidyLine(value ?? text);
  // A void entry's amounts would spoil a column's sum.
  return isVoid ? '' : value;
}

function linesOf({columns, rows, total}: Listing): (string | number)[][] {
  return [
    columns.map(column => column.head),
    ...rows.map(row => row.cells.map(cell => fieldOf(cell, row.isVoid))),
    ...(total ? [total.map(cell => fieldOf(cell))] : []),
  ];
}

/** Excel reads Urdu only after a byte order mark, and runs any text that starts like a formula. */
function csvOf(listings: Listing[]): string {
  const lines =
    listings.length === 1
      ? linesOf(listings[0])
      : listings.flatMap(listing => [[listing.title], ...linesOf(listing), []]);
  return stringify(lines, {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}

export function saveCsv(name: string, listings: Listing[]): void {
  const href = URL.createObjectURL(
    new Blob([csvOf(listings)], {type: 'text/csv'}),
  );
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
}
