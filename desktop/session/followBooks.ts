import type {AxiosInstance} from 'axios';

import {dayAt, type Day} from '@domain/days';
import type {DesktopMe} from '@domain/desktopSessions';
import {ledgerOf, noRecords, putRecord, type RecordMaps} from '@domain/ledger';
import {isGone, type PullAnswer} from '@domain/sync';
import {keepAsking, pause} from './api';
import {useSession} from './store';

function apply(records: RecordMaps, changes: PullAnswer['changes']): void {
  for (const {table, record, current} of changes) {
    if (isGone(record)) records[table].delete(record.id);
    else if (current) putRecord(records, table, record);
  }
}

/**
 * Pulls the books from their start, and then keeps them current. It returns when what it holds
 * no longer counts: the member's permissions changed, or the server was restored from a backup.
 */
export async function followBooks(api: AxiosInstance): Promise<void> {
  const pull = (last?: PullAnswer): Promise<PullAnswer> =>
    keepAsking(() =>
      api.get<PullAnswer>('sync/pull', {
        params: {since: last?.since ?? 0, receipt: last?.receipt},
      }),
    );
  const termsOf = ({perms, epoch}: PullAnswer): string =>
    JSON.stringify([perms, epoch]);

  useSession.setState({stage: {name: 'loading', share: 0}});
  const me = await keepAsking(() => api.get<DesktopMe>('me'));
  const first = await pull();
  const member = {...me.member, perms: first.perms};
  const records = noRecords();
  let shownDay: Day | undefined;
  let hasChanged = false;

  for (
    let page = first;
    termsOf(page) === termsOf(first);
    page = await pull(page)
  ) {
    apply(records, page.changes);
    hasChanged ||= page.changes.length > 0;
    if (page.more) {
      if (!shownDay)
        useSession.setState({
          stage: {name: 'loading', share: page.since / page.latest},
        });
      continue;
    }
    // The server's clock names the day, since a computer's is often wrong.
    const today = dayAt(page.now, me.shop.timeZone);
    if (hasChanged || today !== shownDay) {
      shownDay = today;
      hasChanged = false;
      useSession.setState({
        stage: {name: 'open', api, member, today, ledger: ledgerOf(records)},
      });
    }
    await pause();
  }
}
