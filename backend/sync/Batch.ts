import type {Change, Table} from '@domain/records';
import {referencesOf} from '@domain/sync';
import {append} from './append';
import {Histories} from './Histories';
import {lockShop, findIds, readVersions, type Log, type Logged} from './log';
import type {ReadOps} from './readOps';

/** The part of a shop's books that one push touches. It is read in a few queries, changed in memory, and written in a few more. */
export class Batch {
  private readonly added: Logged[] = [];
  private readonly replaced: number[] = [];

  private constructor(
    private readonly log: Log,
    private readonly startRevision: number,
    private readonly tables: Map<string, Table>,
    private readonly byOp: Map<string, Logged>,
    readonly histories: Histories,
  ) {}

  /** Locks the shop until the log's transaction ends. */
  static async open(log: Log, {valid: ops, invalid}: ReadOps): Promise<Batch> {
    const revision = await lockShop(log);
    const references = ops.flatMap(op => referencesOf(op.change));
    const recordIds = [
      log.shopId,
      ...ops.map(op => op.change.record.id),
      ...references.flatMap(({table, id}) => (table === 'entries' ? [id] : [])),
      ...(invalid?.recordId ? [invalid.recordId] : []),
    ];
    const tables = await findIds(log, 'recordId', [
      ...recordIds,
      ...references.map(({id}) => id),
    ]);
    const histories = await Histories.read(
      log,
      recordIds.filter(id => tables.has(id)),
    );
    const retried = await findIds(
      log,
      'opId',
      ops.map(op => op.heading.id),
    );
    const taken = await readVersions(log, 'opId', [...retried.keys()]);
    const byOp = new Map(
      taken.map(version => [version.record.versionId, version]),
    );
    return new Batch(log, revision, tables, byOp, histories);
  }

  /** Undefined if the shop has no such record. */
  tableOf(id: string): Table | undefined {
    return this.tables.get(id) ?? this.histories.standing(id)?.table;
  }

  /** The version that an op has already written. */
  writtenBy(opId: string): Logged | undefined {
    return this.byOp.get(opId);
  }

  add(change: Change, stands: boolean, overrules: string | null): void {
    const before = this.histories.standing(change.record.id);
    if (stands && before) {
      before.current = false;
      this.replaced.push(before.revision);
    }
    const version = {
      table: change.table,
      record: change.record,
      revision: this.startRevision + this.added.length + 1,
      superseded: !stands,
      current: stands,
      overrules,
    } as Logged;
    this.added.push(version);
    this.histories.add(version);
    this.byOp.set(change.record.versionId, version);
  }

  write(): Promise<void> {
    return append(this.log, this.added, this.replaced);
  }
}
