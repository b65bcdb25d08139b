import {randomUUID} from 'node:crypto';

import {OWNER_PERMS} from '@domain/members';
import type {Shop, Unsaved} from '@domain/records';
import {HttpError} from './errors';
import type {Parts} from './parts';
import {sealRecord} from './records';
import {alreadyInShop} from './staff';

/** Makes a shop, its owner and its first record: all of them or none. */
export async function createShop(
  {db, vault, now}: Parts,
  userId: string,
  {ownerId = randomUUID(), ...details}: Unsaved<Shop> & {ownerId?: string},
): Promise<void> {
  const createdAt = now().toISOString();
  const shop: Shop = {
    ...details,
    updatedAt: createdAt,
    createdBy: ownerId,
    updatedBy: ownerId,
    versionId: randomUUID(),
  };

  await db.transaction().execute(async tx => {
    const added = await tx
      .insertInto('shops')
      .values({id: shop.id, revision: 1, createdAt})
      .onConflict(row => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added)
      throw new HttpError(409, 'invalid', 'id: another shop has this id');

    const owner = await tx
      .insertInto('members')
      .values({
        id: ownerId,
        shopId: shop.id,
        userId,
        role: 'owner',
        perms: JSON.stringify(OWNER_PERMS),
        status: 'active',
        createdAt,
      })
      .onConflict(row => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!owner) throw alreadyInShop();

    await tx
      .insertInto('changes')
      .values({
        shopId: shop.id,
        revision: 1,
        opId: shop.versionId,
        tableName: 'shops',
        recordId: shop.id,
        superseded: 0,
        body: sealRecord(vault, shop.id, shop),
      })
      .execute();
  });
}
