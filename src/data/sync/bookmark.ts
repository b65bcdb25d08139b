import type {Instant} from '@domain/days';
import type {Perms} from '@domain/members';
import {readValue, writeValue} from '../keptValues';
import type {Db} from '../tables';

/** How far these books have got with the server. */
export interface SyncBookmark {
  since: number;
  epoch: string | null;
  receipt: string | null;
  /** The permissions that the books were pulled with. */
  perms: Perms | null;
  /** A pull has reached the end, so every balance has all its entries. */
  isWhole: boolean;
  /** When a pull last reached the end, by this phone's clock. */
  syncedAt: Instant | null;
  /** How many phones have ever signed in to the shop. */
  phones: number;
}

const KEY = 'sync';

const NEVER_SYNCED: SyncBookmark = {
  since: 0,
  epoch: null,
  receipt: null,
  perms: null,
  isWhole: false,
  syncedAt: null,
  phones: 1,
};

export async function readSyncBookmark(db: Db): Promise<SyncBookmark> {
  return {
    ...NEVER_SYNCED,
    ...(await readValue<Partial<SyncBookmark>>(db, KEY)),
  };
}

export async function changeSyncBookmark(
  db: Db,
  fields: Partial<SyncBookmark>,
): Promise<void> {
  await writeValue(db, KEY, {...(await readSyncBookmark(db)), ...fields});
}
