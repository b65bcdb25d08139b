import {groupBy} from '@domain/groupBy';
import type {AnyRecord, Change, Entry} from '@domain/records';
import {asSeenBy, type Viewer} from '@domain/sight';
import {readVersions, type Log, type Logged} from './log';

/** Every version of the few records that a request is about. */
export class Histories {
  private constructor(private readonly byRecord: Map<string, Logged[]>) {}

  /** An attachment's entry is read with it, since that decides who may see it. */
  static async read(log: Log, ids: string[]): Promise<Histories> {
    const versions = await readVersions(log, 'recordId', ids);
    const asked = new Set(ids);
    const entryIds = versions.flatMap(({table, record}) =>
      table === 'attachments' && !asked.has(record.entryId)
        ? [record.entryId]
        : [],
    );
    const entries = await readVersions(log, 'recordId', entryIds);
    return new Histories(
      groupBy([...versions, ...entries], version => version.record.id),
    );
  }

  /** Oldest first. */
  of(id: string): Logged[] {
    return this.byRecord.get(id) ?? [];
  }

  standing(id: string): Logged | undefined {
    return this.of(id).find(version => version.current);
  }

  add(version: Logged): void {
    const {id} = version.record;
    this.byRecord.set(id, [...this.of(id), version]);
  }

  /** A version as the member may be sent it, or null if they may not. */
  show(member: Viewer, version: Change): AnyRecord | null {
    return asSeenBy(member, version, id => this.standing(id)?.record as Entry);
  }
}
