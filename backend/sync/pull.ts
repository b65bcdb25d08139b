import type {Entry} from '@domain/records';
import {canSeeEntry, seesEverything, type Viewer} from '@domain/sight';
import type {PulledChange} from '@domain/sync';
import {Histories} from './Histories';
import {readVersions, type Log, type Logged} from './log';

function asPulled(
  {table, superseded, current, overrules}: Logged,
  record: PulledChange['record'],
): PulledChange {
  return {table, record, superseded, current, overrules} as PulledChange;
}

function entryIdsOf(page: Logged[]): string[] {
  return page.flatMap(({table, record}) => {
    if (table === 'attachments') return [record.entryId];
    return table === 'entries' ? [record.id] : [];
  });
}

/** What a member is sent of a page of the shop's changes. */
export async function changesFor(
  log: Log,
  member: Viewer,
  page: Logged[],
): Promise<PulledChange[]> {
  if (seesEverything(member))
    return page.map(version => asPulled(version, version.record));

  const histories = await Histories.read(log, entryIdsOf(page));

  /** An entry, as it stands, that edits have moved into or out of the member's sight. */
  function hasCrossed({table, record, current}: Logged): boolean {
    if (table !== 'entries' || !current) return false;
    const isInSight = canSeeEntry(member, record);
    return histories
      .of(record.id)
      .some(
        other =>
          !other.superseded &&
          canSeeEntry(member, other.record as Entry) !== isInSight,
      );
  }

  const changes: PulledChange[] = [];
  const cameIntoSight: string[] = [];
  for (const version of page) {
    const {id} = version.record;
    const shown = histories.show(member, version);
    if (shown) changes.push(asPulled(version, shown));
    if (!hasCrossed(version)) continue;
    if (shown) cameIntoSight.push(id);
    else changes.push(asPulled(version, {id, gone: true}));
  }

  // Their photos were passed over while they were out of sight.
  const photos = await readVersions(log, 'entryId', cameIntoSight);
  return [
    ...changes,
    ...photos
      .filter(photo => photo.current)
      .map(photo => asPulled(photo, photo.record)),
  ];
}
