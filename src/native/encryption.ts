import type {Secret} from '@/services';
import type {SqlConnection} from '@/services/database';

const KEY_BYTES = 32;

export interface KeyParts {
  databaseKey: Secret;
  token: Secret;
  randomBytes(count: number): Uint8Array;
  hasDatabases(): boolean;
  /** Moves every database out of the way, and deletes none. */
  setDatabasesAside(): void;
}

/**
 * The key of this phone's databases, in hex. The first run makes it.
 * A keychain that can't be read throws: a new key would lock the books for good.
 */
export async function findOrMakeKey(phone: KeyParts): Promise<string> {
  // An iPhone's keychain outlives the app, and a new install must not start signed in.
  if (!phone.hasDatabases()) await phone.token.clear();

  const kept = await phone.databaseKey.read();
  if (kept) return kept;

  // Files with no key came from another phone. Left in place, they would stop every start.
  if (phone.hasDatabases()) phone.setDatabasesAside();
  const key = Array.from(phone.randomBytes(KEY_BYTES), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await phone.databaseKey.write(key);
  return key;
}

/** Gives a newly opened file its key. Throws unless it is really encrypted, and with this key. */
export async function unlock(file: SqlConnection, key: string): Promise<void> {
  await file.query(`pragma key = "x'${key}'"`, []);
  // Plain SQLite takes the key without a word, and then writes in clear.
  const cipher = await file.query('pragma cipher_version', []);
  if (cipher.length === 0) throw new Error('This build has no SQLCipher');
  // A wrong key shows only on the first read.
  await file.query('select count(*) from sqlite_master', []);
}
