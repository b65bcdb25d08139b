/** `BOOK_ENTRIES=100000` runs these on a book of ten years. */

import {connectPostgres} from '@backend/postgres';
import {makeBook} from '@dev/bench/makeBook';
import {inOwnProcess} from '@dev/inOwnProcess';
import {scratchDatabase} from '@dev/scratchDatabase';
import {copyOf, newFileIn} from '@dev/scratchFolder';
import {startDevServer} from '@dev/server/devServer';
import {memoryFiles} from '@dev/server/memoryFiles';
import {copyAsFormat1} from '@test/support/format1';
import {newNumber} from '@test/support/numbers';
import {scratchFolder} from '@test/support/scratchFolder';
import {clientOf, shopDetails} from '@test/support/server';
import {rs} from '@test/support/shop';
import {proxyTo} from '@test/support/tcpProxy';

const ENTRIES = Number(process.env.BOOK_ENTRIES ?? 1200);
const SMALL_HEAP = ['--max-old-space-size=96'];
jest.setTimeout(120_000 + ENTRIES * 5);

const folder = scratchFolder();
let isStorageFull = false;
let database, proxy, server, owner, book, original;

function storageThatFills() {
  const {add, read} = memoryFiles();
  const full = Object.assign(new Error('no space left'), {code: 'ENOSPC'});
  return {
    read,
    add: (...file) => (isStorageFull ? Promise.reject(full) : add(...file)),
  };
}

async function newOwner() {
  const {token, post} = clientOf(server.url, await server.signIn(newNumber()));
  return {
    url: server.url,
    token,
    me: (await post('/shops', shopDetails())).body,
  };
}

const runApp = (task, path, options = {}) =>
  inOwnProcess(
    'test/faults/app.ts',
    {...owner, task, path, ...options},
    SMALL_HEAP,
  );

const killApp = (task, path, ...killAfter) =>
  expect(runApp(task, path, {killAfter})).rejects.toMatchObject({
    signal: 'SIGKILL',
  });

beforeAll(async () => {
  database = await scratchDatabase();
  proxy = await proxyTo(database.url);
  server = await startDevServer({
    db: connectPostgres(proxy.url),
    files: storageThatFills(),
  });
  owner = await newOwner();
  book = (await makeBook(folder, ENTRIES, 1)).path;
  original = await runApp('open', book);
});
afterAll(async () => {
  await server.close();
  proxy.close();
  await database.drop();
});

test('an app that is killed half-way through a save opens with its books as they were', async () => {
  const path = await copyOf(book, folder);
  await killApp('sell', path, 'into "versions"', 1);
  expect(await runApp('open', path)).toEqual(original);
});

test('an app that is killed as a save ends opens with the sale, waiting to be sent', async () => {
  const path = await copyOf(book, folder);
  await killApp('sell', path, 'commit', 1);
  expect(await runApp('open', path)).toMatchObject({
    contents: {
      entries: ENTRIES + 1,
      cash: original.contents.cash + rs(2000),
      soundness: 'ok',
    },
    waiting: original.waiting + 1,
  });
});

test('an app that is killed half-way through a migration opens with every entry and unsent change', async () => {
  const path = newFileIn(folder);
  await copyAsFormat1(book, path);
  await killApp('open', path, 'create table sentOps', 1);
  expect(await runApp('open', path)).toEqual({...original, isWhole: true});
});

test('a save on a full disk says so, and leaves the books as they were', async () => {
  const path = await copyOf(book, folder);
  expect(await runApp('sell', path, {freePages: 0})).toEqual({
    ...original,
    message: 'problems.diskFull',
  });
});

describe('a book whose push lost PostgreSQL just as it committed', () => {
  let path, cutOff, afterwards;
  beforeAll(async () => {
    path = await copyOf(book, folder);
    proxy.freezeAt('commit', {deliver: true}).then(proxy.goDown);
    cutOff = await runApp('sync', path);
    proxy.comeBack();
    afterwards = await runApp('sync', path);
  });

  test('says that the server is unavailable, and keeps every change', () => {
    expect(cutOff).toEqual({...original, message: 'server.unavailable'});
  });

  test('reaches the server with each change once when PostgreSQL is back', async () => {
    const {body} = await clientOf(server.url, owner.token).get(
      '/sync/pull?limit=1',
    );
    const SHOPS_OWN_RECORD = 1;
    expect([afterwards.waiting, body.latest]).toEqual([
      0,
      original.waiting + SHOPS_OWN_RECORD,
    ]);
  });

  test('is restored whole by an app that is killed half-way through a page', async () => {
    const newPhone = newFileIn(folder);
    await killApp('sync', newPhone, 'into "stockMoves"', 2);
    expect(await runApp('open', newPhone)).toMatchObject({isWhole: false});
    expect(await runApp('sync', newPhone)).toMatchObject({
      isWhole: true,
      contents: original.contents,
    });
  });

  test('is restored whole on a phone whose disk fills, once there is room', async () => {
    const newPhone = newFileIn(folder);
    expect(await runApp('sync', newPhone, {freePages: 600})).toMatchObject({
      isWhole: false,
      message: 'problems.diskFull',
    });
    expect(await runApp('sync', newPhone)).toMatchObject({
      isWhole: true,
      contents: original.contents,
    });
  });

  test("keeps a photo that the server's full storage refuses, and sends it once there is room", async () => {
    await runApp('attachPhoto', path);
    isStorageFull = true;
    expect(await runApp('sync', path)).toMatchObject({
      message: 'server.storage_full',
      waiting: 0,
      photosWaiting: 1,
    });
    isStorageFull = false;
    expect(await runApp('sync', path, {clockAhead: 60_000})).toMatchObject({
      message: null,
      photosWaiting: 0,
    });
  });
});
