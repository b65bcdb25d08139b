import type {Kysely} from 'kysely';

import type {OpenDatabase} from '@/services/database';
import {connect, type Migration} from './sqlite';
import type {BookTables} from './tables';

/** What belongs to the phone and not to a shop: its settings, and who is signed in. */
export type PhoneDb = Kysely<Pick<BookTables, 'keptValues'>>;

const MIGRATIONS: Migration[] = [
  [`create table keptValues (key text primary key, value text not null)`],
];

export async function openPhoneDb(
  openDatabase: OpenDatabase,
): Promise<PhoneDb> {
  return connect(await openDatabase('phone.db'), MIGRATIONS);
}
