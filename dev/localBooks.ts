import {randomBytes} from 'node:crypto';

import {OWNER_PERMS, type Membership} from '@domain/members';
import type {BookServices} from '@/data/books';
import {LOGINS} from './logins';
import {SHOP} from './sample/cast';
import {sqliteFile} from './sqliteFile';

/** What the books need of a phone, in Node. The path may be ":memory:". */
export function nodeServices(
  path: string,
  now = (): Date => new Date(),
): BookServices {
  return {openDatabase: async () => sqliteFile(path), now, randomBytes};
}

const SHOP_ID = '00000000-0000-7000-8000-000000000001';
const OWNER_ID = '00000000-0000-7000-8000-000000000002';
const {phone} = LOGINS.owner;

/** The owner of a shop that no server knows, for books that never sync. */
export const LOCAL_OWNER: Membership = {
  member: {
    id: OWNER_ID,
    shopId: SHOP_ID,
    phone,
    name: null,
    role: 'owner',
    perms: OWNER_PERMS,
    status: 'active',
  },
  shop: {
    ...SHOP,
    id: SHOP_ID,
    phone,
    updatedAt: '2016-01-01T00:00:00.000Z',
    createdBy: OWNER_ID,
    updatedBy: OWNER_ID,
    versionId: SHOP_ID,
  },
  billLetter: 'A',
  colleagues: [],
};
