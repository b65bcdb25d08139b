/** What `/sync/push` and `/sync/pull` take and give. */
import {z} from 'zod';

import type {Instant} from './days';
import type {ErrorCode} from './errorCodes';
import type {Perms} from './members';
import {
  TABLES,
  type AnyRecord,
  type Records,
  type Table,
  type Unsaved,
  type UnsavedChange,
} from './records';
import {idSchema, instantSchema} from './schemas';

/** An op, less the fields of its payload that belong to the table. */
export const opSchema = z.object({
  id: idSchema,
  table: z.enum(TABLES, 'unknown table'),
  op: z.literal('put'),
  baseUpdatedAt: instantSchema.nullable().default(null),
  /** Names the version that the edit was made from exactly, even after the server has changed its stamp. */
  baseVersionId: idSchema.nullable().default(null),
  /** It was made before the server was restored from a backup. */
  resent: z.boolean().default(false),
  payload: z.object({id: idSchema, updatedAt: instantSchema}),
});

export type OpHeading = z.output<typeof opSchema>;
export type Op = z.input<typeof opSchema> & {payload: Unsaved<Records[Table]>};

/** Stands for an entry that the member may no longer see. Its history and photos go with it. */
export interface Gone {
  id: string;
  gone: true;
}

export function isGone(record: AnyRecord | Gone): record is Gone {
  return 'gone' in record;
}

export interface OpResult {
  id: string;
  status: 'applied' | 'superseded';
  /** The version that now stands. A brief answer leaves out a record that the op has just added. */
  record?: AnyRecord | Gone;
}

export type RefusalCode = Extract<
  ErrorCode,
  'forbidden' | 'invalid' | 'future_date' | 'missing_record'
>;

export interface FailedOp {
  id: string;
  code: RefusalCode;
  message: string;
  /** The version that stands, if there is one that the member may see. */
  record: AnyRecord | null;
}

/** Comes with every answer. */
export interface ServerState {
  /** Changes when the server is restored from a backup. */
  epoch: string;
  /** Proof of how far the server's books had got. A phone shows it with its next request. */
  receipt: string;
  now: Instant;
}

export interface PushAnswer extends ServerState {
  results: OpResult[];
  failed?: FailedOp;
  /** What the records were chosen by. */
  perms: Perms;
}

export type PulledChange = {
  [T in Table]: {
    table: T;
    record: Records[T] | Gone;
    /** It lost a conflict on arrival, and never stood. */
    superseded: boolean;
    /** It is the version that stands. Any other is history. */
    current: boolean;
    /** The version that stood until this one beat it in a conflict. */
    overrules: string | null;
  };
}[Table];

export interface PullAnswer extends ServerState {
  changes: PulledChange[];
  /** Where the next pull starts. */
  since: number;
  more: boolean;
  /** What the changes were chosen by. */
  perms: Perms;
  /** What `since` will be after the last page. */
  latest: number;
  /** How many phones have ever signed in to the shop. */
  phones: number;
}

export interface Reference {
  field: string;
  table: Table;
  id: string;
}

function naming(field: string, table: Table, id: string | null): Reference[] {
  return id === null ? [] : [{field, table, id}];
}

/** The other records that a record names. */
export function referencesOf({table, record}: UnsavedChange): Reference[] {
  if (table === 'attachments')
    return naming('entryId', 'entries', record.entryId);
  if (table !== 'entries') return [];
  return [
    ...naming('partyId', 'parties', record.partyId),
    ...naming('walletId', 'wallets', record.walletId),
    ...naming('toWalletId', 'wallets', record.toWalletId),
    ...record.lines.flatMap(line => naming('itemId', 'items', line.itemId)),
  ];
}

/** The storage path of the photo that a record names. */
export function photoOf({table, record}: UnsavedChange): string | null {
  if (table === 'attachments') return record.storagePath;
  return table === 'shops' ? record.logoUrl : null;
}
