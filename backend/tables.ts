import type {Generated, Kysely} from 'kysely';

import type {Instant} from '@domain/days';
import type {DesktopStatus} from '@domain/desktopSessions';
import type {Member} from '@domain/members';
import type {RecordTables} from './sync/tables';

export interface ServerTables extends RecordTables {
  /** One row a number, kept between codes so that the counts outlive them. */
  signInCodes: {
    phone: string;
    codeHash: string | null;
    expiresAt: Instant | null;
    wrongTries: Generated<number>;
    lockedUntil: Instant | null;
    requests: Generated<number>;
    requestsSince: Instant | null;
  };
  users: {id: string; phone: string; createdAt: Instant};
  /** A signed-in phone. It is given a member and a bill letter when it first asks who it is. */
  sessions: {
    id: string;
    tokenHash: string;
    userId: string;
    memberId: string | null;
    billLetter: string | null;
    device: string | null;
    /** An ended session is kept, so that its phone can be told why. */
    status: Generated<'signedIn' | 'signedOut' | 'removed'>;
    createdAt: Instant;
    lastSeenAt: Instant;
  };
  desktopSessions: {
    id: string;
    tokenHash: string;
    nonceHash: string;
    /** Whatever this says, the session is over from `expiresAt`. */
    status: Exclude<DesktopStatus, 'expired'>;
    browser: string | null;
    system: string | null;
    memberId: string | null;
    /** The session of the phone that scanned the code. */
    linkedBy: string | null;
    createdAt: Instant;
    lastUsedAt: Instant;
    expiresAt: Instant;
  };
  members: Pick<Member, 'id' | 'shopId' | 'name' | 'role' | 'status'> & {
    userId: string;
    /** JSON. */
    perms: string;
    createdAt: Instant;
  };
}

/** The server's database, or a transaction on it. */
export type Store = Kysely<ServerTables>;
