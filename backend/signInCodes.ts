import {randomInt} from 'node:crypto';
import {addMinutes} from 'date-fns';
import type {Selectable} from 'kysely';

import type {Instant} from '@domain/days';
import {HttpError} from './errors';
import type {Parts} from './parts';
import type {ServerTables, Store} from './tables';

const CODE_MINUTES = 5;
const WRONG_TRIES_BEFORE_LOCK = 5;
const LOCK_MINUTES = 10;
const REQUESTS_IN_HOUR = 10;

type CodeRow = Selectable<ServerTables['signInCodes']>;

function minutesFrom(moment: Date, minutes: number): Instant {
  return addMinutes(moment, minutes).toISOString();
}

function isLater(instant: Instant | null, than: Instant): boolean {
  return instant !== null && instant > than;
}

function locked(): HttpError {
  return new HttpError(
    429,
    'locked',
    `Too many wrong codes. Try again in ${LOCK_MINUTES} minutes`,
  );
}

/** Holds the number's row until the transaction ends, so that parallel guesses are counted one by one. */
function holdRow(tx: Store, phone: string): Promise<CodeRow> {
  return tx
    .insertInto('signInCodes')
    .values({phone})
    .onConflict(row => row.column('phone').doUpdateSet({phone}))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function updateRow(
  tx: Store,
  phone: string,
  fields: Partial<CodeRow>,
): Promise<void> {
  await tx
    .updateTable('signInCodes')
    .set(fields)
    .where('phone', '=', phone)
    .execute();
}

/** Makes a code for a number, in place of any earlier one. Only its hash is stored. */
export function issueCode(
  {db, vault, now}: Parts,
  phone: string,
): Promise<string> {
  return db.transaction().execute(async tx => {
    const row = await holdRow(tx, phone);
    if (isLater(row.lockedUntil, now().toISOString())) throw locked();
    const inSameHour = isLater(row.requestsSince, minutesFrom(now(), -60));
    if (inSameHour && row.requests >= REQUESTS_IN_HOUR) {
      throw new HttpError(
        429,
        'too_many_requests',
        'Too many codes were sent to this number. Try again later',
      );
    }

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await updateRow(tx, phone, {
      codeHash: vault.hashCode(phone, code),
      expiresAt: minutesFrom(now(), CODE_MINUTES),
      requests: inSameHour ? row.requests + 1 : 1,
      requestsSince: inSameHour ? row.requestsSince : now().toISOString(),
    });
    return code;
  });
}

/** Uses a code up, or throws why not. */
export async function redeemCode(
  {db, vault, now}: Parts,
  phone: string,
  code: string,
): Promise<void> {
  // The refusal is thrown after the commit, so that a wrong try stays counted.
  const refusal = await db.transaction().execute(async tx => {
    const row = await holdRow(tx, phone);
    if (isLater(row.lockedUntil, now().toISOString())) return locked();
    if (!isLater(row.expiresAt, now().toISOString())) {
      return new HttpError(
        401,
        'code_expired',
        'The code has expired or was already used',
      );
    }
    if (row.codeHash === vault.hashCode(phone, code)) {
      await updateRow(tx, phone, {
        codeHash: null,
        expiresAt: null,
        wrongTries: 0,
      });
      return null;
    }

    const wrongTries = row.wrongTries + 1;
    const lock = {
      codeHash: null,
      expiresAt: null,
      wrongTries: 0,
      lockedUntil: minutesFrom(now(), LOCK_MINUTES),
    };
    await updateRow(
      tx,
      phone,
      wrongTries < WRONG_TRIES_BEFORE_LOCK ? {wrongTries} : lock,
    );
    return new HttpError(401, 'wrong_code', 'That is not the code');
  });
  if (refusal) throw refusal;
}
