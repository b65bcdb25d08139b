import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

import {dumpOf, loadDump} from '@test/support/dump';
import {logoPng} from '@test/support/logoPng';
import {
  download,
  partyOp,
  pull,
  push,
  stockedShop,
  upload,
} from '@test/support/ops';
import {serverAsProcess, startServerProcess} from '@test/support/serverProcess';
import {
  attachPhoto,
  booksOn,
  entryVersionsOn,
  syncAll,
  syncedShop,
} from '@test/support/syncedPhone';
import {retryRefused} from '@/data/sync/refused';

const server = serverAsProcess();
const PHOTO = logoPng(8, 8);
const totalsOn = async phone =>
  (await entryVersionsOn(phone.client)).map(({record}) => record.total / 100);

test.each([
  ['before it commits', {deliver: false}],
  ['after it commits', {deliver: true}],
])(
  'a server that is killed in a push, %s, loses and doubles nothing when another copy takes over',
  async (_, fate) => {
    const {owner, bilal} = await syncedShop(server);
    const doomed = await server.startCopy();
    for (const amount of [100, 200, 300]) await owner.gave(bilal, amount);

    owner.url = doomed.url;
    await Promise.all([
      server.proxy.freezeAt('commit', fate).then(doomed.kill),
      owner.sync(),
    ]);
    expect(owner.status().problem).toBe('server.unreachable');
    owner.url = server.url;
    await owner.sync();

    expect(await totalsOn(owner)).toEqual([100, 200, 300]);
  },
);

test('phones that push and pull at once through two copies of the server end with the same books', async () => {
  const {owner, bilal, addClerk} = await syncedShop(server);
  const phones = [owner, await addClerk(), await addClerk()];
  const urls = [server.url, (await server.startCopy()).url];

  await Promise.all(
    phones.map(async (phone, at) => {
      for (let sale = 1; sale <= 20; sale++) {
        phone.url = urls[(at + sale) % 2];
        await phone.gave(bilal, sale);
        await phone.sync();
      }
    }),
  );
  await syncAll(...phones);

  expect(await owner.entries()).toHaveLength(60);
  for (const phone of phones)
    expect(await booksOn(phone)).toEqual(await booksOn(owner));
});

test('when PostgreSQL goes down under load the server answers 503, and then recovers with each entry once', async () => {
  const {owner, entry} = await stockedShop(server);
  const ops = Array.from({length: 40}, () => entry('youGot'));

  const underWay = ops.map(op => push(owner, op));
  await Promise.race(underWay);
  server.proxy.goDown();
  const answers = [
    ...(await Promise.all(underWay)),
    await owner.get('/health'),
  ];
  server.proxy.comeBack();
  await push(owner, ...ops);

  expect(new Set(answers.map(answer => answer.status))).toEqual(
    new Set([200, 503]),
  );
  expect(await entryVersionsOn(owner)).toHaveLength(40);
});

test("a dump, the files and the log show no party's name, amount, note, token or photo", async () => {
  const {owner, entry} = await stockedShop(server);
  await push(
    owner,
    partyOp({name: 'Rukhsana'}),
    entry('cashOut', {
      note: 'Dowry loan',
      total: 98_765_432_100,
      paid: 98_765_432_100,
    }),
  );
  await upload(server.url, owner, PHOTO);

  const folder = path.join(server.settings.FILES_DIR, owner.me.shop.id);
  const [file] = readdirSync(folder).map(name =>
    readFileSync(path.join(folder, name), 'latin1'),
  );
  const kept = dumpOf(server.database.url) + file + server.printed();
  expect(kept).toContain(owner.me.shop.id);
  for (const secret of [
    'Rukhsana',
    'Dowry loan',
    '98765432100',
    owner.token,
    'PNG\r\n',
  ]) {
    expect(kept).not.toContain(secret);
    expect(kept).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('a server with the wrong key does not start', async () => {
  await server.newOwner();
  const DATA_KEY = Buffer.alloc(32).toString('base64');
  await expect(
    startServerProcess({...server.settings, DATA_KEY}),
  ).rejects.toThrow('DATA_KEY is not the key');
});

test('the folder never gives one name to two photos', async () => {
  const owner = await server.newOwner();
  const name = `${crypto.randomUUID()}.png`;
  const photos = [PHOTO, logoPng(4, 4)];
  const answers = await Promise.all(
    photos.map(photo => upload(server.url, owner, photo, name)),
  );
  expect(
    await Promise.all(
      answers.map(({body}) => download(server.url, owner, body.storagePath)),
    ),
  ).toEqual(photos);
});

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
