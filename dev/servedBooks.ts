import {randomUUID} from 'node:crypto';

import {LIMITS} from '@domain/limits';
import type {Membership} from '@domain/members';
import {createShop} from '@/api/account';
import {createApi, type Api} from '@/api/client';
import type {Books} from '@/data/books';
import {SHOP} from './sample/cast';
import type {DevServer} from './server/devServer';

export interface ServedBooks {
  /** The owner's. */
  api: Api;
  owner: Membership;
  /** Sends what was saved in the books since the last time. */
  push(): Promise<void>;
}

/** Copies books that no server knows into a new shop. Their outbox is only read, so they can be copied again. */
export async function serveBooks(
  server: DevServer,
  books: Books,
  phone: string,
): Promise<ServedBooks> {
  const api = createApi(server.url, await server.signIn(phone));
  const owner = await createShop(api, {...SHOP, id: randomUUID(), phone});
  let sent = 0;

  async function push(): Promise<void> {
    const rows = await books.db
      .selectFrom('outbox')
      .selectAll()
      .where('seq', '>', sent)
      .orderBy('seq')
      .limit(LIMITS.opsInPush)
      .execute();
    if (rows.length === 0) return;
    const ops = rows.map(({id, tableName, baseUpdatedAt, payload}) => ({
      id,
      table: tableName,
      op: 'put',
      baseUpdatedAt,
      payload: JSON.parse(payload),
    }));
    await api.post('/sync/push', {ops});
    sent = rows[rows.length - 1].seq;
    await push();
  }

  await push();
  if (sent === 0)
    throw new Error('The outbox is empty, so there is nothing to copy');
  return {api, owner: owner as Membership, push};
}
