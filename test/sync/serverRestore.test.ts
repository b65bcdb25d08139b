import {rmSync} from 'node:fs';
import path from 'node:path';

import {fetchMe} from '@/api/account';
import {createApi} from '@/api/client';
import {amend} from '@/data/save';
import {reopenLostShop} from '@/features/auth/reopenLostShop';
import {moveOwner} from '@backend/owners';
import {connectPostgres} from '@backend/postgres';
import {nodeServices} from '@dev/localBooks';
import {newFileIn} from '@dev/scratchFolder';
import {dumpOf, loadDump} from '@test/support/dump';
import {logoPng} from '@test/support/logoPng';
import {newNumber} from '@test/support/numbers';
import {download, pull} from '@test/support/ops';
import {scratchFolder} from '@test/support/scratchFolder';
import {serverAsProcess} from '@test/support/serverProcess';
import {
  attachPhoto,
  booksOn,
  phoneOf,
  syncAll,
  syncedShop,
  totalsOn,
} from '@test/support/syncedPhone';
import {retryRefused} from '@/data/sync/refused';

const server = serverAsProcess();
const PHOTO = logoPng(8, 8);

describe('after the database is restored from a dump', () => {
  let owner, clerk, bilal, addClerk, restore;
  beforeEach(async () => {
    ({owner, bilal, addClerk} = await syncedShop(server));
    clerk = await addClerk();
    await owner.gave(bilal, 100);
    await owner.sync();
    backUp();
  });

  function backUp() {
    const dump = dumpOf(server.database.url);
    restore = () => loadDump(server.database.url, dump);
  }

  test('the epoch has changed by itself', async () => {
    const {epoch} = await pull(owner.client);
    restore();
    expect((await pull(owner.client)).epoch).not.toBe(epoch);
  });

  test('a phone that is ahead of the backup sends what was lost, before what builds on it', async () => {
    const ali = await owner.addParty('Ali');
    await owner.gave(ali, 200);
    await owner.sync();
    restore();
    await owner.gave(ali, 300);
    await syncAll(owner, clerk);

    expect(await totalsOn(owner)).toEqual([100, 200, 300]);
    expect(await booksOn(clerk)).toEqual(await booksOn(owner));
  });

  test("changes that build on another phone's lost ones wait for them, and follow unasked", async () => {
    const ali = await owner.addParty('Ali');
    const goods = await owner.gave(bilal, 200);
    await syncAll(owner, clerk);
    await clerk.gave(ali, 300);
    await clerk.edit(goods, {total: 25_000});
    await syncAll(clerk, owner);
    const before = await booksOn(owner);
    restore();
    await syncAll(clerk, owner);

    expect([await booksOn(owner), await booksOn(clerk)]).toEqual([
      before,
      before,
    ]);
    expect([await owner.refused(), await clerk.refused()]).toEqual([[], []]);
  });

  test("the owner can send an absent clerk's lost entry, and it is not doubled when the clerk returns", async () => {
    await clerk.gave(bilal, 200);
    await syncAll(clerk, owner);
    restore();
    await owner.sync();
    const [lost] = await owner.refused();
    await retryRefused(owner.books, [lost.opId]);
    await owner.sync();
    expect(await totalsOn(owner)).toEqual([100, 200]);

    await clerk.sync();
    expect(await totalsOn(owner)).toEqual([100, 200]);
  });

  test("a clerk's lost sale stays theirs, though the owner's unsent edit of it arrives first", async () => {
    const seller = await addClerk({sell: true});
    backUp();
    const sale = await seller.sell([['Tea', 1, 50]]);
    await syncAll(seller, owner);
    restore();
    await owner.edit(sale, {note: 'For the mosque'});
    await syncAll(owner, seller);

    expect(await seller.refused()).toEqual([]);
    expect(await seller.entries()).toMatchObject([{note: 'For the mosque'}]);
  });

  test("an absent clerk's lost void is listed, though a later edit that it beat is sent again", async () => {
    await clerk.sync();
    const [goods] = await clerk.entries();
    await clerk.void(goods);
    await clerk.sync();
    await owner.edit(goods, {note: 'Rice'});
    await owner.sync();
    restore();
    await owner.sync();

    expect(await owner.refused()).toMatchObject([
      {code: 'lost', change: {record: {status: 'void'}}},
    ]);
  });

  test('a bill letter that was given after the backup is not given again', async () => {
    const newLetter = async () =>
      (await (await server.signedIn(owner.client.phone)).get('/me')).body
        .billLetter;
    const beforeRestore = await newLetter();
    await owner.sync();
    restore();
    await owner.sync();
    expect([beforeRestore, await newLetter()]).toEqual(['C', 'D']);
  });

  test('photos that the files backup lacks are sent again', async () => {
    const storagePath = await attachPhoto(
      owner,
      await owner.gave(bilal, 200),
      PHOTO,
    );
    await owner.sync();
    restore();
    rmSync(path.join(server.settings.FILES_DIR, owner.books.shopId), {
      recursive: true,
    });
    await owner.sync();
    expect(await download(server.url, owner.client, storagePath)).toEqual(
      PHOTO,
    );
  });
});

describe("an owner who signs in to no shop, on a phone that holds their shop's books", () => {
  const folder = scratchFolder();
  let file, owner;
  beforeEach(() => {
    file = newFileIn(folder);
  });

  async function openShopAndTrade() {
    owner = await phoneOf(server, await server.newOwner(), {path: file});
    await amend(owner.books, 'shops', owner.books.shopId, {
      name: 'Karim Kiryana',
    });
    await owner.gave(await owner.addParty('Bilal'), 350);
    await owner.sync();
    await owner.books.db.destroy();
  }

  async function signInAgain() {
    const client = await server.signedIn(owner.client.phone);
    const api = createApi(server.url, client.token);
    const me = await reopenLostShop(
      api,
      nodeServices(file),
      await fetchMe(api),
      [{membership: owner.client.me}],
    );
    return {...client, me};
  }

  test('puts back a shop that was made after the backup', async () => {
    const dump = dumpOf(server.database.url);
    await openShopAndTrade();
    loadDump(server.database.url, dump);

    const first = await phoneOf(server, await signInAgain(), {path: file});
    const second = await phoneOf(server, await signInAgain());

    expect([
      second.client.me.shop.name,
      await second.totals(),
      await first.refused(),
    ]).toEqual(['Karim Kiryana', [350], []]);
    expect(await booksOn(second)).toEqual(await booksOn(first));
  });

  test('does not get back a shop that was moved to another number', async () => {
    await openShopAndTrade();
    const db = connectPostgres(server.database.url);
    await moveOwner(
      {db, now: () => new Date()},
      owner.client.phone,
      newNumber(),
    );
    await db.destroy();

    expect((await signInAgain()).me.shop).toBeNull();
  });
});
