import {randomUUID} from 'node:crypto';

import {createShop} from '@/api/account';
import {createApi} from '@/api/client';
import {LOGINS} from '../logins';
import type {DevServer} from '../server/devServer';
import {SHOP} from './cast';

export async function addSampleShop(server: DevServer): Promise<void> {
  const {phone} = LOGINS.owner;
  await createShop(createApi(server.url, await server.signIn(phone)), {
    ...SHOP,
    id: randomUUID(),
    phone,
  });
}
