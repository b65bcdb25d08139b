import {newFileIn} from '@dev/scratchFolder';
import {logoPng} from '@test/support/logoPng';
import {scratchFolder} from '@test/support/scratchFolder';
import {serverOn} from '@test/support/server';
import {rs} from '@test/support/shop';
import {
  addLogo,
  attachPhoto,
  booksOn,
  entryVersionsOn,
  phoneOf,
  SIGNALS,
  syncAll,
  syncedShop,
} from '@test/support/syncedPhone';
import {firstWallet} from '../firstWallet';
import {save} from '../save';
import {listWallets} from '../wallets';

const server = serverOn('memory');
const LOGO = logoPng(8, 8);
const folder = scratchFolder();
let path;
beforeEach(() => {
  path = newFileIn(folder);
});

test('a new phone gets back the entries, their history, the logo and the photos', async () => {
  const {owner, bilal, ownersNewPhone} = await syncedShop(server);
  const sugar = await owner.addItem('Sugar', 10, 145);
  const purchase = await owner.buy([[sugar, 10, 155]]);
  await owner.void(await owner.sell([[sugar, 3, 165]], {party: bilal}));
  await attachPhoto(owner, purchase, logoPng(4, 4));
  await addLogo(owner, LOGO);
  await owner.sync();

  const second = await ownersNewPhone();
  expect(await booksOn(second)).toEqual(await booksOn(owner));
  expect(second.photos).toEqual(owner.photos);
});

test('a restore that is interrupted is not whole, and carries on from its last page', async () => {
  const {owner, bilal, ownersNewPhone} = await syncedShop(server);
  await owner.gave(bilal, 350);
  await owner.sync();
  const onePage = request =>
    request.params.since === 0
      ? SIGNALS.good({...request, params: {limit: 2}})
      : SIGNALS.none();
  const interrupted = await ownersNewPhone({path, signal: onePage});
  expect(interrupted.status()).toMatchObject({isWhole: false, progress: 0.5});
  await interrupted.books.db.destroy();

  const laterPages = request =>
    request.params.since === 0 ? SIGNALS.none() : SIGNALS.good(request);
  const resumed = await phoneOf(server, interrupted.client, {
    path,
    signal: laterPages,
  });
  expect(await booksOn(resumed)).toEqual(await booksOn(owner));
});

test('an app that is killed between a push and its reply loses and doubles nothing', async () => {
  const {bilal, ownersNewPhone} = await syncedShop(server);
  const killed = await ownersNewPhone({path});
  await killed.gave(bilal, 350);
  killed.signal = async request => {
    const answer = await SIGNALS.good(request);
    await killed.books.db.destroy();
    return answer;
  };
  await killed.sync();

  const reopened = await phoneOf(server, killed.client, {path});
  expect([await reopened.totals(), reopened.status().waiting]).toEqual([
    [350],
    0,
  ]);
  expect(await entryVersionsOn(killed.client)).toHaveLength(1);
});

test("an owner who is restored with no wallet gets Cash, which the first phone's replaces if it returns", async () => {
  const client = await server.newOwner();
  const first = await phoneOf(server, client, {signal: SIGNALS.none});
  await save(
    first.books,
    'wallets',
    firstWallet(first.books, {name: 'Cash', openingBalance: rs(5000)}),
  );
  const second = await phoneOf(server, await server.signedIn(client.phone));
  await second.sell([['Tea', 1, 50]]);

  first.signal = SIGNALS.good;
  await syncAll(second, first);
  expect(await listWallets(second.books)).toMatchObject([
    {name: 'Cash', balance: rs(5050)},
  ]);
});

test('a database that is rolled back in place is found out, even after new changes have filled the gap', async () => {
  const {owner, bilal, addClerk} = await syncedShop(server);
  const clerk = await addClerk();
  const {db} = server.parts;
  const {shopId} = owner.books;
  const {revision} = await db
    .selectFrom('shops')
    .select('revision')
    .where('id', '=', shopId)
    .executeTakeFirst();
  await owner.gave(bilal, 100);
  await owner.sync();
  await db
    .deleteFrom('changes')
    .where('shopId', '=', shopId)
    .where('revision', '>', revision)
    .execute();
  await db
    .updateTable('shops')
    .set({revision})
    .where('id', '=', shopId)
    .execute();

  await clerk.gave(bilal, 200);
  await syncAll(clerk, owner);
  expect([await owner.totals(), await clerk.totals()]).toEqual([
    [100, 200],
    [100, 200],
  ]);
});
