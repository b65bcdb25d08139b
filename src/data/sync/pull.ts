import {PERMISSIONS} from '@domain/members';
import {isGone, type PullAnswer, type PulledChange} from '@domain/sync';
import type {Api} from '@/api/client';
import {pullPage} from '@/api/sync';
import type {Books} from '../books';
import type {Db} from '../tables';
import {keepVersions, markSuperseded} from '../versions';
import {followServer} from './standing';
import {
  hasNewSight,
  startAgainAfterServerRestore,
  startAgainWithNewSight,
  strikeOffFound,
} from './startAgain';
import {
  changeSyncBookmark,
  readSyncBookmark,
  type SyncBookmark,
} from './bookmark';

/** An open app pulls every few seconds. When nothing has changed, it notes the time only this often. */
const NOTE_TIME_EVERY_MS = 30_000;

async function storeChanges(
  tx: Db,
  changes: PulledChange[],
  timeZone: string,
): Promise<void> {
  await keepVersions(
    tx,
    changes.flatMap(({record, superseded}) =>
      isGone(record) ? [] : [{record, superseded}],
    ),
  );
  for (const {record, overrules} of changes)
    if (overrules) await markSuperseded(tx, record.id, overrules);
  await followServer(
    tx,
    changes.filter(change => change.current),
    timeZone,
  );
}

async function storePage(
  tx: Db,
  books: Books,
  {changes, since, more}: PullAnswer,
): Promise<void> {
  await storeChanges(tx, changes, books.timeZone);
  if (more) return changeSyncBookmark(tx, {since});
  await strikeOffFound(tx);
  await changeSyncBookmark(tx, {
    since,
    isWhole: true,
    syncedAt: books.now().toISOString(),
  });
}

function isNothingNew(
  state: SyncBookmark,
  page: PullAnswer,
  now: Date,
): boolean {
  return (
    state.isWhole &&
    state.since === page.since &&
    state.epoch === page.epoch &&
    state.phones === page.phones &&
    PERMISSIONS.every(name => state.perms?.[name] === page.perms[name]) &&
    Math.abs(now.getTime() - Date.parse(state.syncedAt ?? '')) <
      NOTE_TIME_EVERY_MS
  );
}

export interface Pulled {
  page: PullAnswer;
  /** The page was not stored: the phone has dropped what it had, and must push and then pull from 0. */
  startedAgain: boolean;
}

/** Pulls the next page, and stores it with its cursor in one transaction. */
export async function pullNext(
  books: Books,
  api: Api,
  limit: number,
): Promise<Pulled> {
  const state = await readSyncBookmark(books.db);
  const page = await pullPage(api, {
    since: state.since,
    limit,
    receipt: state.receipt,
  });
  if (isNothingNew(state, page, books.now()))
    return {page, startedAgain: false};

  const {epoch, receipt, perms, phones} = page;
  const wasRestored = state.epoch !== null && state.epoch !== epoch;
  const isNewSight = hasNewSight(books, state, perms);
  const startedAgain = wasRestored || isNewSight;

  await books.db.transaction().execute(async tx => {
    if (wasRestored) await startAgainAfterServerRestore(tx, books);
    if (isNewSight) await startAgainWithNewSight(tx, books);
    if (!startedAgain) await storePage(tx, books, page);
    await changeSyncBookmark(tx, {epoch, receipt, perms, phones});
  });
  return {page, startedAgain};
}
