import {randomUUID} from 'node:crypto';
import type {FastifyInstance} from 'fastify';

import type {DesktopMe} from '@domain/desktopSessions';
import {OWNER_PERMS, type Me, type Member} from '@domain/members';
import type {Shop, Unsaved} from '@domain/records';
import {shopSchema} from '@domain/schemas';
import {billLetterOf} from '../billLetters';
import {HttpError} from '../errors';
import {listMembers} from '../members';
import type {Parts} from '../parts';
import {readShop, sealRecord} from '../records';
import {callerOf, isFromDesktop, readerOf, type Caller} from '../sessions';
import {alreadyInShop} from '../staff';

async function describeMember(
  parts: Parts,
  member: Member,
): Promise<DesktopMe> {
  const members = await listMembers(parts.db, 'shopId', member.shopId);
  return {
    phone: member.phone,
    member,
    shop: await readShop(parts, member.shopId),
    billLetter: null,
    colleagues: members.map(({id, name, phone, role}) => ({
      id,
      name,
      phone,
      role,
    })),
  };
}

async function describeCaller(
  parts: Parts,
  {sessionId, phone, member}: Caller,
): Promise<Me> {
  if (!member)
    return {phone, member: null, shop: null, billLetter: null, colleagues: []};
  return {
    ...(await describeMember(parts, member)),
    billLetter: await billLetterOf(parts.db, sessionId, member),
  };
}

async function createShop(
  {db, vault, now}: Parts,
  userId: string,
  details: Unsaved<Shop>,
): Promise<void> {
  const createdAt = now().toISOString();
  const ownerId = randomUUID();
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

export function accountRoutes(app: FastifyInstance, parts: Parts): void {
  app.get('/me', async request =>
    isFromDesktop(request)
      ? describeMember(parts, await readerOf(parts, request))
      : describeCaller(parts, await callerOf(parts, request)),
  );

  app.post('/shops', async request => {
    const caller = await callerOf(parts, request);
    const shop = shopSchema.parse(request.body);
    const isRetry = caller.member?.shopId === shop.id;
    if (!isRetry) await createShop(parts, caller.userId, shop);
    return describeCaller(parts, await callerOf(parts, request));
  });
}
