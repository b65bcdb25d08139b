import type {Instant} from './days';
import type {AnyRecord, UnsavedChange} from './records';
import type {OpHeading} from './sync';

export interface Verdict {
  stands: boolean;
  /** The stamp that the version is kept with. */
  updatedAt: Instant;
  /** The version that it beat without having been made from it. */
  overrules: string | null;
}

export function earlierOf(one: Instant, other: Instant): Instant {
  return one < other ? one : other;
}

/** A version is always later than the one that it was made from, even if the clock was set back. */
export function stampAfter(base: Instant, moment: Instant): Instant {
  return moment > base ? moment : new Date(Date.parse(base) + 1).toISOString();
}

function isVoid(record: UnsavedChange['record']): boolean {
  return 'status' in record && record.status === 'void';
}

/** Whether an op's record takes the place of the version that stands. `now` is the server's time. */
export function weigh(
  op: OpHeading,
  record: UnsavedChange['record'],
  current: AnyRecord | undefined,
  now: Instant,
): Verdict {
  const updatedAt = earlierOf(op.payload.updatedAt, now);
  const loses = {stands: false, updatedAt, overrules: null};
  if (!current) return {stands: true, updatedAt, overrules: null};

  // Voiding can't be undone. Whoever voided an entry may have written it afresh, and reviving it would count it twice.
  if (isVoid(current) && !isVoid(record)) return loses;

  const isFromCurrent = op.baseVersionId
    ? op.baseVersionId === current.versionId
    : op.baseUpdatedAt === current.updatedAt;
  const overrules = isFromCurrent ? null : current.versionId;
  if (isFromCurrent || (isVoid(record) && !isVoid(current)))
    return {
      stands: true,
      updatedAt: stampAfter(current.updatedAt, updatedAt),
      overrules,
    };

  return updatedAt >= current.updatedAt
    ? {stands: true, updatedAt, overrules}
    : loses;
}
