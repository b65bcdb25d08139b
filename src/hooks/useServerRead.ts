import {useQuery, useQueryClient} from '@tanstack/react-query';

import type {Api} from '@/api/client';
import {useApi} from './useApi';
import {useBooks} from './useBooks';
import type {Reading} from './useRead';

const SERVER_KEY = 'server';
const ASK_EVERY_MS = 5000;

/** Reads what only the server knows. It keeps asking while on screen, so it also recovers when the signal does. */
export function useServerRead<T>(
  name: string,
  read: (api: Api) => Promise<T>,
  enabled = true,
): Reading<T> {
  const api = useApi();
  const {memberId} = useBooks();
  const {data: outcome, refetch} = useQuery<{data?: T; error?: unknown}>({
    queryKey: [SERVER_KEY, memberId, name],
    // A failed query forgets its error at each new try, which would flash the skeleton.
    queryFn: () =>
      read(api).then(
        data => ({data}),
        error => ({error}),
      ),
    refetchInterval: ASK_EVERY_MS,
    enabled,
  });
  return {data: outcome?.data, error: outcome?.error, refetch};
}

/** Call the result after changing something on the server. */
export function useServerRefresh(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({queryKey: [SERVER_KEY]});
}
