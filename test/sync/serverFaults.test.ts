import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {dumpOf} from '@test/support/dump';
import {logoPng} from '@test/support/logoPng';
import {download, partyOp, push, stockedShop, upload} from '@test/support/ops';
import {serverAsProcess, startServerProcess} from '@test/support/serverProcess';
import {
  booksOn,
  entryVersionsOn,
  syncAll,
  syncedShop,
  totalsOn,
} from '@test/support/syncedPhone';

const server = serverAsProcess();
const PHOTO = logoPng(8, 8);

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
