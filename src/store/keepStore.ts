import type {StoreApi} from 'zustand';

import {readValue, writeValue} from '@/data/keptValues';
import type {PhoneDb} from '@/data/phoneDb';
import {showFailure} from './toast';

/** Gives a store what the phone's database has kept of it. */
export async function fillStore<T>(
  db: PhoneDb,
  key: string,
  store: StoreApi<T>,
): Promise<void> {
  store.setState((await readValue<Partial<T>>(db, key)) ?? {});
}

/** Writes a store to the phone's database whenever it changes. */
export function keepStore<T>(
  db: PhoneDb,
  key: string,
  store: StoreApi<T>,
): void {
  store.subscribe(state => writeValue(db, key, state).catch(showFailure));
}
