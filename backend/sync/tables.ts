import type {Generated} from 'kysely';

import type {Instant} from '@domain/days';
import type {Table} from '@domain/records';

export interface RecordTables {
  /** Writers take turns by updating this row. */
  shops: {
    id: string;
    revision: number;
    lettersGiven: Generated<number>;
    /** Replaced whenever a phone shows that the database has lost changes. */
    epochSeed: Generated<string>;
    createdAt: Instant;
  };
  /** Every version of every record, numbered by the shop's revision. `body` is encrypted JSON. */
  changes: {
    shopId: string;
    revision: number;
    opId: string;
    tableName: Table;
    recordId: string;
    /** It lost a conflict on arrival, and never stood. */
    superseded: 0 | 1;
    /** It stood until a later version took its place. */
    replaced: Generated<0 | 1>;
    /** The op whose version stood until this one beat it in a conflict. */
    overrules: string | null;
    /** An attachment's entry. */
    entryId: string | null;
    /** An attachment's photo, or the shop's logo. */
    storagePath: string | null;
    body: Buffer;
  };
}
