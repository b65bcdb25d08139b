/**
 * Each folder here is what a release stored for the worked month: a phone's two databases and the
 * server's. A last payment of 350 from Bilal is unsent. The files are never written again.
 */
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';

import {connectPostgres} from '@backend/postgres';
import {createVault} from '@backend/vault';
import {nodeServices} from '@dev/localBooks';
import {syncRound} from '@dev/nodeSync';
import {scratchDatabase} from '@dev/scratchDatabase';
import {newFileIn} from '@dev/scratchFolder';
import {startDevServer} from '@dev/server/devServer';
import {saveTypedBill} from '@test/support/bills';
import {loadDump} from '@test/support/dump';
import {scratchFolder} from '@test/support/scratchFolder';
import {rs, units} from '@test/support/shop';
import {booksOn} from '@test/support/syncedPhone';
import {createApi} from '@/api/client';
import {openBooks} from '@/data/books';
import {readHome} from '@/data/home';
import {listItems} from '@/data/items';
import {readPrinter} from '@/data/printer';
import {findDraft} from '@/features/bills/drafts';
import {useSession} from '@/store/session';
import {useSettings} from '@/store/settings';
import {startUp} from '@/store/startUp';

const RELEASES = readdirSync(__dirname).filter(name => /^\d/.test(name));
const DATA_KEY = Buffer.alloc(32);
const folder = scratchFolder();

describe.each(RELEASES)('what release %s stored', release => {
  const dumpOf = name =>
    readFileSync(join(__dirname, release, `${name}.sql`), 'utf8');

  function phoneWith(name) {
    const path = newFileIn(folder);
    new Database(path).exec(dumpOf(name)).close();
    return nodeServices(path, () => new Date('2026-12-31T12:00:00Z'));
  }

  let me, books;
  beforeEach(async () => {
    await startUp({
      ...phoneWith('phone'),
      region: () => ({languages: ['en']}),
      token: {read: async () => 'kept'},
    });
    me = useSession.getState().me;
    books = await openBooks(phoneWith('books'), me);
  });

  test('opens in the language that was chosen', () => {
    expect(useSettings.getState().language).toBe('ur');
  });

  test('has its balances', async () => {
    expect(await readHome(books)).toMatchObject({
      receivable: rs(2000),
      payable: rs(18_715),
      wallets: [{balance: rs(5433)}, {balance: rs(800)}],
    });
  });

  test('has its stock', async () => {
    expect(await listItems(books)).toMatchObject([
      {qty: units(6), avgCost: rs(539)},
      {qty: units(60), avgCost: expect.closeTo(14_740.74)},
    ]);
  });

  test('has its printer', async () => {
    expect(await readPrinter(books)).toMatchObject({name: 'Counter printer'});
  });

  test('saves its half-written bill under the next number', async () => {
    await saveTypedBill({books}, await findDraft(books, 'sale'));
    expect((await readHome(books)).recent[0]).toMatchObject({
      partyName: 'Nasreen',
      billNo: 'A-107',
      total: rs(500),
      paid: rs(100),
    });
  });

  test('sends its unsent payment, and restores whole on a new phone', async () => {
    const database = await scratchDatabase();
    loadDump(database.url, dumpOf('server'));
    const server = await startDevServer({
      db: connectPostgres(database.url),
      vault: createVault(DATA_KEY),
    });
    try {
      const api = createApi(server.url, await server.signIn(me.phone));
      const restored = await openBooks(nodeServices(':memory:'), me);
      await syncRound(books, api);
      await syncRound(restored, api);
      expect(await booksOn({books: restored})).toEqual(await booksOn({books}));
    } finally {
      await server.close();
      await database.drop();
    }
  });
});
