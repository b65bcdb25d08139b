import {useNavigation} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {useId} from 'react';

import type {Books} from '@/data/books';
import type {Page} from '@/data/entries';
import {useBooks} from './useBooks';

/** Something being read. `Loaded` and `List` draw its states. */
export interface Reading<T> {
  data: T | undefined;
  error: unknown;
  refetch(): unknown;
}

export interface PagedReading<Row> extends Reading<Row[]> {
  readMore(): void;
}

interface ReadOptions {
  enabled?: boolean;
  /** Show the last key's result until the new one arrives, as for a search. */
  keepPrevious?: boolean;
}

export const BOOKS_KEY = 'books';

/** Has the screen in front read the books again. The others do when they come to the front. */
export async function refreshReads(queries: QueryClient): Promise<void> {
  // A first read still under way may have begun before the change, and invalidating alone would keep it.
  await queries.cancelQueries({queryKey: [BOOKS_KEY]});
  await queries.invalidateQueries({queryKey: [BOOKS_KEY]});
}

/** Has the screen that has just come to the front read whatever changed while it was covered. */
export function catchUpReads(queries: QueryClient): Promise<void> {
  return queries.refetchQueries(
    {queryKey: [BOOKS_KEY], predicate: query => query.isStaleByTime(Infinity)},
    {cancelRefetch: false},
  );
}

interface SharedOptions {
  queryKey: unknown[];
  enabled(): boolean;
  placeholderData?: typeof keepPreviousData;
}

function useOptions(
  key: unknown[],
  {enabled = true, keepPrevious}: ReadOptions = {},
): SharedOptions {
  // No two callers share a result, since a covered screen's may be old.
  const caller = useId();
  const navigation = useNavigation();
  return {
    queryKey: [BOOKS_KEY, caller, ...key],
    // Otherwise each save would wait for every tab that was ever opened to read its list again.
    enabled: () => enabled && navigation.isFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads from the books, and again whenever they change. The key names the read and all that it depends on. */
export function useRead<T>(
  key: unknown[],
  read: (books: Books) => Promise<T>,
  options?: ReadOptions,
): Reading<T> {
  const books = useBooks();
  return useQuery({...useOptions(key, options), queryFn: () => read(books)});
}

function allRows<Row>({pages}: {pages: Page<Row, unknown>[]}): Row[] {
  return pages.flatMap(page => page.rows);
}

/** As `useRead`, for a long list that is read a page at a time. */
export function usePagedRead<Row, Cursor>(
  key: unknown[],
  read: (books: Books, cursor?: Cursor) => Promise<Page<Row, Cursor>>,
  options?: ReadOptions,
): PagedReading<Row> {
  const books = useBooks();
  const queries = useQueryClient();
  const shared = useOptions(key, options);
  const {data, error, refetch, hasNextPage, fetchNextPage} = useInfiniteQuery({
    ...shared,
    queryFn: ({pageParam}) => read(books, pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: page => page.next,
    select: allRows<Row>,
  });
  const isOld = (): boolean | undefined =>
    queries.getQueryState(shared.queryKey)?.isInvalidated;

  // A further page marks the rows above it as up to date, so they must be so first.
  async function readMore(): Promise<void> {
    if (error || !hasNextPage) return;
    if (isOld()) await refetch({cancelRefetch: false});
    if (!isOld()) await fetchNextPage({cancelRefetch: false});
  }

  return {data, error, refetch, readMore};
}
