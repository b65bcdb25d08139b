import type {Generated} from 'kysely';

import type {Instant} from '@domain/days';
import type {Table} from '@domain/records';

export interface RecordTables {
  /** Writers take turns by updating this row. */
  shops: {
    id: string;
    revision: number;
    lettersGiven: Generated<number>;
    createdAt: Instant;
  };
  /** Every version of every record, numbered by the shop's revision. `body` is encrypted JSON. */
  changes: {
    shopId: string;
    revision: number;
    opId: string;
    tableName: Table;
    recordId: string;
    superseded: 0 | 1;
    body: Buffer;
  };
}
