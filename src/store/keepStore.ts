import type {StoreApi} from 'zustand';

import {readValue, writeValue} from '@/data/keptValues';
import type {PhoneDb} from '@/data/phoneDb';

/** Fills a store from the phone's database, and writes it back whenever it changes. */
export async function keepStore<T>(
  db: PhoneDb,
  key: string,
  store: StoreApi<T>,
  onFailure: (error: unknown) => void,
): Promise<void> {
  store.setState((await readValue<Partial<T>>(db, key)) ?? {});
  store.subscribe(state => writeValue(db, key, state).catch(onFailure));
}
