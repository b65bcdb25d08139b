import {randomBytes} from 'node:crypto';

import type {Membership} from '@domain/members';
import {createShop} from '@/api/account';
import {createApi, type Api} from '@/api/client';
import {openBooks} from '@/data/books';
import {idMaker} from '@/data/ids';
import {saveAll} from '@/data/save';
import {nodeServices} from '../localBooks';
import {LOGINS} from '../logins';
import {pushAll} from '../nodeSync';
import type {DevServer} from '../server/devServer';
import {SHOP} from './cast';
import {addSampleStaff} from './sampleStaff';
import {sampleTrade} from './trade';

/** Writes the sample shop as its owner's first phone would, pushes it, and gives that phone's API. Signing in then restores it. */
export async function addSampleShop(server: DevServer): Promise<Api> {
  const {phone} = LOGINS.owner;
  const api = createApi(server.url, await server.signIn(phone));
  const me = await createShop(api, {
    ...SHOP,
    id: idMaker(randomBytes)(),
    phone,
  });

  const books = await openBooks(nodeServices(':memory:'), me as Membership);
  await saveAll(books, sampleTrade(books));
  await pushAll(books, api);
  await books.db.destroy();
  await addSampleStaff(api);
  return api;
}
