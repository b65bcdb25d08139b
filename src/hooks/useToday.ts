import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import type {Day} from '@domain/days';
import type {Books} from '@/data/books';

const CHECK_EVERY_MS = 5000;

function whenTimePasses(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const returning = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

/** The shop's day, which turns at midnight even with the app open. */
export function useToday(books: Books): Day {
  return useSyncExternalStore(whenTimePasses, books.today);
}
