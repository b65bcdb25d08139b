import type {Listing, ListingRow} from '@documents/reports/view';

/** A listing that words only the rows asked for, since ten years have too many to word at once. */
export interface PagedListing extends Omit<Listing, 'rows'> {
  count: number;
  rows(from: number, to: number): ListingRow[];
}

export function paged<T>(
  heads: Omit<Listing, 'rows'>,
  records: readonly T[],
  rowOf: (record: T) => ListingRow,
): PagedListing {
  return {
    ...heads,
    count: records.length,
    rows: (from, to) => records.slice(from, to).map(rowOf),
  };
}

export function inPages(listing: Listing): PagedListing {
  return paged(listing, listing.rows, row => row);
}

export function inFull(listing: PagedListing): Listing {
  return {...listing, rows: listing.rows(0, listing.count)};
}
