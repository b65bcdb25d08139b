import {useEffect, useState} from 'react';

import type {Membership} from '@domain/members';
import {abandonBooks, openBooks, type Books} from '@/data/books';
import {useServices} from '@/hooks/useServices';

/** Neither, while the books are opening. */
interface Outcome {
  books?: Books;
  error?: unknown;
}

/** Keeps a member's books open for as long as the caller is mounted. */
export function useOpenedBooks(
  membership: Membership,
): Outcome & {retry(): void} {
  const services = useServices();
  // The server's word on a membership is renewed now and then, which must not open the books again.
  const [attempt, setAttempt] = useState({membership});
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    const opening = openBooks(services, attempt.membership);
    opening.then(
      books => setOutcome({books}),
      error => setOutcome({error}),
    );
    return () => abandonBooks(opening);
  }, [services, attempt]);

  function retry(): void {
    setOutcome({});
    setAttempt({membership});
  }

  return {...outcome, retry};
}
