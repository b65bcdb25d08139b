import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useMemo, useState, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {wordingFor} from '@documents/wording';
import {can} from '@domain/permissions';
import {BooksContext, useBooks, type Books} from './books';
import {DeadEnd} from './components/Page';
import {Sidebar} from './components/Sidebar';
import {entryNamer} from './entryNamer';
import {useLanguage} from './language';
import {useRoute} from './route';
import {sectionsFor} from './sections';
import {useSession, type Linked} from './session/store';

function CurrentView(): ReactNode {
  const {section, id} = useRoute();
  const found = sectionsFor(useBooks().member).find(
    ({name}) => name === section,
  );
  if (!found) return <DeadEnd why="desktop.notForYou" />;
  const {Whole, One} = found;
  return (
    <ErrorBoundary
      key={`${section}/${id}`}
      fallback={<DeadEnd why="problems.crashTitle" />}>
      {id && One ? <One id={id} /> : <Whole />}
    </ErrorBoundary>
  );
}

export function Shell({linked}: {linked: Linked}): ReactNode {
  const language = useLanguage();
  const isOffline = useSession(session => session.isOffline);
  // Made here, so that the photos go when the session does.
  const [pictures] = useState(() => new QueryClient());
  const books = useMemo<Books>(
    () => ({
      ...linked,
      ...wordingFor(language, linked.ledger.shop, linked.today),
      can: action => can(linked.member, action),
      named: entryNamer(linked.ledger),
    }),
    [linked, language],
  );

  return (
    <QueryClientProvider client={pictures}>
      <BooksContext value={books}>
        <div className="shell">
          <Sidebar />
          <main>
            {isOffline && (
              <p role="alert" className="notice offline">
                {books.t('desktop.offline')}
              </p>
            )}
            <CurrentView />
          </main>
        </div>
      </BooksContext>
    </QueryClientProvider>
  );
}
