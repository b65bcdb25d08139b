import {openDatabaseAsync} from 'expo-sqlite';

import type {SqlConnection} from '@/services/database';
import {useSwitches} from '../switches';

async function stallEnded(): Promise<void> {
  while (useSwitches.getState().readsStall)
    await new Promise<void>(resolve => setTimeout(resolve, 100));
}

/** The party list comes as one row, with each column as a JSON list. */
function withoutNames(row: object): object {
  if (!('name' in row && 'nameKey' in row)) return row;
  const names: unknown[] = JSON.parse(String(row.name));
  return {...row, name: JSON.stringify(names.fill(null))};
}

const openFiles = new Set<string>();

/** expo-sqlite's browser build, which keeps the books over a reload but can't encrypt them. */
export async function openDatabase(name: string): Promise<SqlConnection> {
  // That build takes no locks. A phone's does, and may refuse a second connection.
  if (openFiles.has(name)) throw new Error('database is locked');
  const db = await openDatabaseAsync(name, {useNewConnection: true});
  openFiles.add(name);
  return {
    async query(sql, values) {
      const {diskFull, readsFail, namesGarbled} = useSwitches.getState();
      if (diskFull && sql === 'commit')
        throw new Error('database or disk is full');
      if (sql.startsWith('select')) {
        if (readsFail) throw new Error('disk I/O error');
        await stallEnded();
      }
      const rows = await db.getAllAsync<object>(sql, values);
      return namesGarbled ? rows.map(withoutNames) : rows;
    },
    async close() {
      await db.closeAsync();
      openFiles.delete(name);
    },
  };
}
