import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createContext, useContext} from 'react';

import type {Wording} from '@documents/wording';
import type {Action} from '@domain/permissions';
import type {Entry, NamedEntry} from '@domain/records';
import type {Linked} from './session/store';

/** What every view of the books is handed. It is also the reader's `Wording`. */
export interface Books extends Linked, Wording {
  can(action: Action): boolean;
  named(entry: Entry): NamedEntry;
}

export const BooksContext = createContext<Books | null>(null);

export function useBooks(): Books {
  const books = useContext(BooksContext);
  if (!books) throw new Error('No books are open');
  return books;
}

function asDataUri(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
}

/** A stored picture as a `data:` URI, since an `<img>` cannot send the token. */
export function usePicture(path: string | null): UseQueryResult<string> {
  const {api} = useBooks();
  return useQuery({
    queryKey: ['picture', path],
    queryFn: async () =>
      asDataUri((await api.get(`files/${path}`, {responseType: 'blob'})).data),
    enabled: path !== null,
    staleTime: Infinity,
  });
}

export function useLogo(): string | null {
  return usePicture(useBooks().ledger.shop.logoUrl).data ?? null;
}
