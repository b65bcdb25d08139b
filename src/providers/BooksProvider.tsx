import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type {Membership} from '@domain/members';
import {formatFor} from '@i18n/format';
import {messageFor} from '@i18n/refusal';
import {FailurePage} from '@/components/ui/FailurePage';
import {Splash} from '@/components/ui/Splash';
import type {Books} from '@/data/books';
import {readRecord} from '@/data/records';
import {OpenShopContext} from '@/hooks/useBooks';
import {BOOKS_KEY, refreshReads} from '@/hooks/useRead';
import {useToday} from '@/hooks/useToday';
import {useLanguage} from '@/hooks/useWords';
import {useOpenedBooks} from './useOpenedBooks';

type Props = PropsWithChildren<{membership: Membership}>;

/** Opens a member's books for the screens inside it, and closes them after. */
export function BooksProvider({membership, children}: Props): ReactNode {
  const {books, error, retry} = useOpenedBooks(membership);
  if (error)
    return (
      <FailurePage
        message={messageFor(error, 'problems.cannotOpenBooks')}
        onRetry={retry}
      />
    );
  if (!books) return <Splash />;
  return (
    <OpenShopProvider books={books} membership={membership}>
      {children}
    </OpenShopProvider>
  );
}

function OpenShopProvider({
  books,
  membership: {member, colleagues},
  children,
}: Props & {books: Books}): ReactNode {
  const queries = useQueryClient();
  const language = useLanguage();
  const today = useToday(books);
  const {data: shop} = useQuery({
    queryKey: [BOOKS_KEY, books.memberId, 'shop'],
    queryFn: () => readRecord(books.db, 'shops', books.shopId),
    // Once screens are open, throwing would close them all, with whatever was typed.
    throwOnError: (_error, query) => query.state.data === undefined,
  });

  useEffect(() => {
    const refresh = (): Promise<void> => refreshReads(queries);
    books.saveListeners.add(refresh);
    return () => {
      books.saveListeners.delete(refresh);
    };
  }, [books, queries]);

  useEffect(() => {
    refreshReads(queries);
  }, [today, queries]);

  const open = useMemo(
    () =>
      shop && {
        books,
        shop,
        member,
        colleagues,
        today,
        format: formatFor({...shop, language, today}),
      },
    [books, shop, member, colleagues, language, today],
  );
  return open ? (
    <OpenShopContext value={open}>{children}</OpenShopContext>
  ) : (
    <Splash />
  );
}
