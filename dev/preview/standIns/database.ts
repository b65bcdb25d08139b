import {openDatabaseAsync} from 'expo-sqlite';

import {openBooks} from '@/data/books';
import {saveAll} from '@/data/save';
import {listWallets} from '@/data/wallets';
import type {SqlConnection} from '@/services/database';
import {useSession} from '@/store/session';
import {LOGINS} from '../../logins';
import {sampleTrade} from '../../sample/trade';
import {useSwitches} from '../switches';
import {now, randomBytes} from './device';

/** expo-sqlite's browser build, which keeps the books over a reload but can't encrypt them. */
export async function openDatabase(name: string): Promise<SqlConnection> {
  const db = await openDatabaseAsync(name);
  const file: SqlConnection = {
    async query(sql, values) {
      if (useSwitches.getState().diskFull && sql === 'commit')
        throw new Error('database or disk is full');
      return db.getAllAsync(sql, values);
    },
    close: () => db.closeAsync(),
  };
  await fillSampleBooks(file);
  return file;
}

async function fillSampleBooks(file: SqlConnection): Promise<void> {
  const {me} = useSession.getState();
  if (!me?.member || me.phone !== LOGINS.owner.phone) return;
  const books = await openBooks(
    {openDatabase: async () => file, now, randomBytes},
    me,
  );
  if ((await listWallets(books)).length === 0)
    await saveAll(books, sampleTrade(books));
}
