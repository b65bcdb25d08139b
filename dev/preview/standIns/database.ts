import {openDatabaseAsync} from 'expo-sqlite';

import type {SqlConnection} from '@/services/database';
import {useSwitches} from '../switches';

/** expo-sqlite's browser build, which keeps the books over a reload but can't encrypt them. */
export async function openDatabase(name: string): Promise<SqlConnection> {
  const db = await openDatabaseAsync(name);
  return {
    async query(sql, values) {
      if (useSwitches.getState().diskFull && sql === 'commit')
        throw new Error('database or disk is full');
      return db.getAllAsync(sql, values);
    },
    close: () => db.closeAsync(),
  };
}
