import type {Paisa} from '@domain/money';
import type {Shop, Unsaved} from '@domain/records';
import {createShop, fetchMe} from '@/api/account';
import {RequestFailure, type Api} from '@/api/client';
import {openBooks, type BookServices} from '@/data/books';
import {firstWallet} from '@/data/firstWallet';
import {idMaker} from '@/data/ids';
import {saveAll} from '@/data/save';
import {changeSyncBookmark} from '@/data/sync/bookmark';
import {useSession} from '@/store/session';

interface Setup {
  details: Omit<Unsaved<Shop>, 'id'>;
  cash: {name: string; openingBalance: Paisa};
}

/** Makes the shop on the server and its books on the phone. After a failure at any step, it can simply be run again. */
export async function setUpShop(
  api: Api,
  services: BookServices,
  {details, cash}: Setup,
): Promise<void> {
  const id = useSession.getState().newShopId ?? idMaker(services.randomBytes)();
  useSession.setState({newShopId: id});

  const me = await createShop(api, {...details, id, logoUrl: null}).catch(
    error => {
      // The number was invited to another shop while this form was open, and joins that one.
      if (error instanceof RequestFailure && error.code === 'already_in_shop')
        return fetchMe(api);
      throw error;
    },
  );

  if (me.member && me.shop.id === id) {
    const books = await openBooks(services, me);
    try {
      await saveAll(books, [
        {table: 'shops', record: {...details, id}},
        {table: 'wallets', record: firstWallet(books, cash)},
      ]);
      // A new shop has nothing to restore.
      await changeSyncBookmark(books.db, {isWhole: true});
    } finally {
      await books.db.destroy();
    }
  }
  useSession.setState({me, newShopId: null});
}
