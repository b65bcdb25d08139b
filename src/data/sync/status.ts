import {sql} from 'kysely';

import {dayAt, type Day, type Instant} from '@domain/days';
import type {MessageKey} from '@i18n/messages';
import type {Books} from '../books';
import {readSyncBookmark, type SyncBookmark} from './bookmark';

interface Counts {
  /** Changes in the outbox. */
  waiting: number;
  photosWaiting: number;
  refused: number;
}

/** What the books themselves say of their backup. */
export type StoredStatus = Counts &
  Pick<SyncBookmark, 'isWhole' | 'perms' | 'syncedAt' | 'phones'>;

export interface BackupStatus extends StoredStatus {
  /** Why the last round failed. Null if it did not. */
  problem: MessageKey | null;
  /** The same for the last photo that was sent. */
  photoProblem: MessageKey | null;
  /** How far the pull has got, from 0 to 1. */
  progress: number;
  /** The server's day, if the phone's date is wrong. */
  rightDay: Day | null;
}

/** Around midnight, a clock that is a few minutes out shows another day and is not wrong. */
const CLOCK_TOLERANCE_MS = 3_600_000;

export function isOffline({problem}: Pick<BackupStatus, 'problem'>): boolean {
  return problem === 'server.unreachable';
}

export function rightDayIfWrong(books: Books, serverNow: Instant): Day | null {
  const isClose =
    Math.abs(books.now().getTime() - Date.parse(serverNow)) <
    CLOCK_TOLERANCE_MS;
  if (isClose) return null;
  const day = dayAt(serverNow, books.timeZone);
  return day === books.today() ? null : day;
}

export function readStoredStatus(books: Books): Promise<StoredStatus> {
  return books.db.connection().execute(async db => {
    const {isWhole, perms, syncedAt, phones} = await readSyncBookmark(db);
    const {rows} = await sql<Counts>`
      select (select count(*) from outbox) as waiting,
        (select count(*) from photoJobs where job = 'upload') as photosWaiting,
        (select count(*) from refusedOps) as refused
    `.execute(db);
    return {...rows[0], isWhole, perms, syncedAt, phones};
  });
}

/** All that would be lost with the phone. */
export function countUnsent({waiting, photosWaiting, refused}: Counts): number {
  return waiting + photosWaiting + refused;
}
