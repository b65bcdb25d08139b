import type {Me} from '@domain/members';
import {createShop} from '@/api/account';
import {RequestFailure, type Api} from '@/api/client';
import {openBooks, type BookServices} from '@/data/books';
import {readRecord} from '@/data/records';
import type {Parked} from '@/store/session';

/**
 * A server that is restored from a backup has none of the shops that were made since.
 * If this phone holds the books of one, its owner makes it again, and syncing then sends the rest.
 */
export async function reopenLostShop(
  api: Api,
  services: BookServices,
  me: Me,
  parked: Parked[],
): Promise<Me> {
  const owned = parked
    .map(({membership}) => membership)
    .find(({member}) => member.phone === me.phone && member.role === 'owner');
  if (me.member || !owned) return me;

  const books = await openBooks(services, owned);
  try {
    const shop = await readRecord(books.db, 'shops', books.shopId);
    return await createShop(api, {...shop, ownerId: books.memberId});
  } catch (error) {
    // The server still has the shop, so it was moved to another number.
    if (error instanceof RequestFailure && error.code === 'invalid') return me;
    throw error;
  } finally {
    await books.db.destroy();
  }
}
