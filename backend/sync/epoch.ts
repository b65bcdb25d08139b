/**
 * Notices that the database was restored from a backup, so that nobody has to remember to say so.
 * One loaded from a dump has a new mark. One rolled back in place, as by a disk snapshot, is found out
 * by the first phone to show a receipt for a change that is no longer there.
 */
import {createHash, randomUUID} from 'node:crypto';

import type {ServerState} from '@domain/sync';
import {HttpError} from '../errors';
import type {Parts} from '../parts';

interface Receipt {
  epoch: string;
  revision: number;
  opId: string;
  lettersGiven: number;
}

/** Where a shop's books have got to. */
export interface Head {
  state: ServerState;
  revision: number;
  phones: number;
  /** The receipt that was shown is from before a restore. */
  wasRestored: boolean;
}

function openReceipt({vault}: Parts, shopId: string, sealed: string): Receipt {
  try {
    return JSON.parse(
      vault.open(shopId, Buffer.from(sealed, 'base64url')).toString(),
    );
  } catch {
    throw new HttpError(
      400,
      'invalid',
      'receipt: not one that this shop was given',
    );
  }
}

async function isStillThere(
  {db}: Parts,
  shopId: string,
  {revision, opId}: Receipt,
): Promise<boolean> {
  const row = await db
    .selectFrom('changes')
    .select('opId')
    .where('shopId', '=', shopId)
    .where('revision', '=', revision)
    .executeTakeFirst();
  return row?.opId === opId;
}

export async function readHead(
  parts: Parts,
  shopId: string,
  shownReceipt?: string | null,
): Promise<Head> {
  const {db, vault, now, databaseMark} = parts;
  const {epochSeed, revision, opId, lettersGiven} = await db
    .selectFrom('shops')
    .innerJoin('changes', join =>
      join
        .onRef('shopId', '=', 'id')
        .onRef('changes.revision', '=', 'shops.revision'),
    )
    .select(['epochSeed', 'shops.revision', 'opId', 'lettersGiven'])
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();
  const epoch = createHash('sha256')
    .update(`${await databaseMark()} ${epochSeed}`)
    .digest('hex')
    .slice(0, 16);

  const shown = shownReceipt ? openReceipt(parts, shopId, shownReceipt) : null;
  if (
    shown?.epoch === epoch &&
    shown.opId !== opId &&
    !(await isStillThere(parts, shopId, shown))
  ) {
    await db
      .updateTable('shops')
      .set({epochSeed: randomUUID()})
      .where('id', '=', shopId)
      .where('epochSeed', '=', epochSeed)
      .execute();
    return readHead(parts, shopId, shownReceipt);
  }

  // The letters that were given after the backup are on printed bills, and must not be given again.
  if (shown && shown.lettersGiven > lettersGiven)
    await db
      .updateTable('shops')
      .set({lettersGiven: shown.lettersGiven})
      .where('id', '=', shopId)
      .where('lettersGiven', '<', shown.lettersGiven)
      .execute();

  const receipt: Receipt = {epoch, revision, opId, lettersGiven};
  return {
    state: {
      epoch,
      receipt: vault
        .seal(shopId, Buffer.from(JSON.stringify(receipt)))
        .toString('base64url'),
      now: now().toISOString(),
    },
    revision,
    phones: lettersGiven,
    wasRestored: shown !== null && shown.epoch !== epoch,
  };
}
