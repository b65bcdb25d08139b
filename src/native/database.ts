import {Directory, Paths} from 'expo-file-system';
import {openDatabaseAsync} from 'expo-sqlite';

import type {SqlConnection} from '@/services/database';
import {findOrMakeKey, unlock} from './encryption';
import {databaseKey, token} from './keychain';
import {randomBytes} from './randomBytes';

/** Where expo-sqlite keeps its files, on both platforms. */
function databaseFolder(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

let findingKey: Promise<string> | undefined;

/** Every open shares one look-up, so two at once can't make two keys. A failed one is tried again. */
function sharedKey(): Promise<string> {
  findingKey ??= findOrMakeKey({
    databaseKey,
    token,
    randomBytes,
    hasDatabases: () => databaseFolder().exists,
    setDatabasesAside: () =>
      databaseFolder().moveSync(
        new Directory(Paths.document, `SQLite-without-key-${Date.now()}`),
      ),
  }).catch(error => {
    findingKey = undefined;
    throw error;
  });
  return findingKey;
}

export async function openDatabase(name: string): Promise<SqlConnection> {
  const key = await sharedKey();
  // A cached connection would be shared with whoever opened the file last, transactions and all.
  const db = await openDatabaseAsync(name, {useNewConnection: true});
  const file: SqlConnection = {
    query: (sql, values) => db.getAllAsync(sql, values),
    close: () => db.closeAsync(),
  };
  try {
    await unlock(file, key);
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}
