import {sql} from 'kysely';

import {logoPng} from '@test/support/logoPng';
import {serverOn} from '@test/support/server';
import {rs, units} from '@test/support/shop';
import {
  attachPhoto,
  booksOn,
  entryVersionsOn,
  SIGNALS,
  syncAll,
  syncedShop,
} from '@test/support/syncedPhone';
import {newEntry} from '../blanks';
import {readRecord} from '../records';
import {amend, saveAll} from '../save';
import {readTimeline} from '../timeline';

const server = serverOn('memory');
const DAY = 86_400_000;
let owner, bilal, addClerk, allow;
beforeEach(async () => {
  ({owner, bilal, addClerk, allow} = await syncedShop(server));
});

const rename = (phone, name) => amend(phone.books, 'parties', bilal.id, {name});
const nameOn = async phone =>
  (await readRecord(phone.books.db, 'parties', bilal.id)).name;

test('when the reply to a push is lost, the retry adds nothing', async () => {
  await owner.gave(bilal, 350);
  owner.signal = SIGNALS.losesReplies;
  await owner.sync();
  owner.signal = SIGNALS.good;
  await owner.sync();
  expect(await entryVersionsOn(owner.client)).toHaveLength(1);
  expect(owner.status().waiting).toBe(0);
});

test("a Wi-Fi sign-in page is not taken for the server's answer", async () => {
  owner.engine.followSaves();
  owner.signal = SIGNALS.wifiSignInPage;
  await owner.gave(bilal, 350);
  await owner.sync();
  expect(owner.status()).toMatchObject({
    waiting: 1,
    problem: 'server.unreachable',
  });
});

test("Monday's sales, pushed on Wednesday, reach a phone that pulled on Tuesday", async () => {
  const clerk = await addClerk();
  clerk.clockError = -2 * DAY;
  await clerk.sell([['Tea', 1, 50]]);
  await owner.sell([['Milk', 1, 220]]);
  await owner.sync();
  await syncAll(clerk, owner);
  expect(new Set(await owner.totals())).toEqual(new Set([50, 220]));
});

test('two clerks who each sell 3 of 10 offline leave 4 on every phone, under two bill numbers', async () => {
  const sugar = await owner.addItem('Sugar', 10, 145);
  await owner.sync();
  const clerks = [await addClerk(), await addClerk()];
  for (const clerk of clerks) await clerk.sell([[sugar, 3, 165]]);
  await syncAll(...clerks, owner);
  for (const phone of [owner, ...clerks])
    expect((await phone.stockOf(sugar)).qty).toBe(units(4));
  expect((await owner.entries()).map(entry => entry.billNo).sort()).toEqual([
    'B-101',
    'C-101',
  ]);
});

describe("with one phone's clock a year fast", () => {
  let fast;
  beforeEach(async () => {
    fast = await addClerk();
    fast.clockError = 365 * DAY;
    await rename(fast, 'Bilal Fast');
    await fast.sync();
  });

  test('no phone misses a row', async () => {
    await owner.gave(bilal, 350);
    await syncAll(owner, fast);
    expect([await fast.totals(), await nameOn(owner)]).toEqual([
      [350],
      'Bilal Fast',
    ]);
  });

  test('its edit can still be overruled', async () => {
    await rename(owner, 'Bilal Khan');
    await syncAll(owner, fast);
    expect(await nameOn(fast)).toBe('Bilal Khan');
  });

  test('it is told the right date', () => {
    expect(fast.status().rightDay).toBe(owner.books.today());
  });
});

test('a pull does not overwrite a change that is saved while it is under way', async () => {
  const clerk = await addClerk();
  await rename(clerk, 'Bilal Tailor');
  await clerk.sync();
  owner.signal = async request => {
    await rename(owner, 'Bilal Khan');
    return SIGNALS.good(request);
  };
  await owner.sync();
  expect(await nameOn(owner)).toBe('Bilal Khan');
});

test('a signal too weak for a whole push carries it in smaller ones', async () => {
  const goods = {kind: 'gave', reason: 'goods', partyId: bilal.id, total: 100};
  await saveAll(
    owner.books,
    Array.from({length: 200}, () => ({
      table: 'entries',
      record: newEntry(owner.books, goods),
    })),
  );
  owner.signal = request =>
    request.data?.length > 30_000 ? SIGNALS.none() : SIGNALS.good(request);
  for (let round = 0; round < 10; round++) await owner.sync();
  expect(await entryVersionsOn(owner.client)).toHaveLength(200);
});

describe('the timeline', () => {
  const conflictsOn = async phone =>
    (await readTimeline(phone.books, bilal.id)).rows.map(
      row => row.hasConflict,
    );

  test.each(['earlier', 'later'])(
    'marks a conflict on both phones when the %s edit arrives first',
    async first => {
      const goods = await owner.gave(bilal, 350);
      await owner.sync();
      const clerk = await addClerk();
      await clerk.edit(goods, {total: rs(400)});
      owner.clockError = 1000;
      await owner.edit(goods, {total: rs(500)});
      await (first === 'earlier'
        ? syncAll(clerk, owner)
        : syncAll(owner, clerk));
      for (const phone of [owner, clerk])
        expect([await phone.totals(), await conflictsOn(phone)]).toEqual([
          [500],
          [true],
        ]);
    },
  );

  test("marks no conflict between one phone's own edits, though its clock is fast", async () => {
    owner.clockError = 600_000;
    const goods = await owner.gave(bilal, 350);
    await owner.edit(goods, {total: rs(400)});
    await owner.sync();
    expect(await conflictsOn(owner)).toEqual([false]);
  });
});

describe("a clerk's phone", () => {
  /** Every row of every table, as text. */
  async function allOn({books: {db}}) {
    const {rows: tables} =
      await sql`select name from sqlite_master where type = 'table'`.execute(
        db,
      );
    return JSON.stringify(
      await Promise.all(
        tables.map(({name}) => db.selectFrom(name).selectAll().execute()),
      ),
    );
  }

  let clerk, payment;
  beforeEach(async () => {
    payment = await owner.got(bilal, 350, owner.cash, {note: 'Wedding loan'});
    await attachPhoto(owner, payment, logoPng(8, 8));
    await owner.sync();
    clerk = await addClerk({sell: true, parties: true});
  });

  test('has an entry and its photo while they are in its sight', async () => {
    expect(await allOn(clerk)).toContain('Wedding loan');
    expect(clerk.photos.size).toBe(1);
  });

  test('keeps no trace of an entry that an edit takes out of its sight', async () => {
    await owner.edit(payment, {partyId: null});
    await syncAll(owner, clerk);
    expect(await allOn(clerk)).not.toContain(payment.id);
    expect(clerk.photos.size).toBe(0);
  });

  test('keeps no trace of what a permission that is taken away had shown', async () => {
    await allow(clerk, {sell: true, parties: false});
    await clerk.sync();
    expect(await allOn(clerk)).not.toContain(payment.id);
    expect(clerk.photos.size).toBe(0);
  });

  test('keeps a sale that is saved just as its permissions change', async () => {
    await allow(clerk, {sell: true, parties: false});
    clerk.signal = async request => {
      clerk.signal = SIGNALS.good;
      await clerk.sell([['Tea', 1, 50]]);
      return SIGNALS.good(request);
    };
    await clerk.sync();
    expect([await clerk.totals(), clerk.status().waiting]).toEqual([[50], 0]);
  });

  test('gets back an entry that it lost sight of only between two pulls', async () => {
    await clerk.edit(payment, {note: 'Loan'});
    await allow(clerk, {sell: true});
    clerk.signal = SIGNALS.noneFor('/sync/pull');
    await clerk.sync();
    await allow(clerk, {sell: true, parties: true});
    clerk.signal = SIGNALS.good;
    await clerk.sync();
    expect((await clerk.accountOf(bilal)).balance).toBe(rs(-350));
  });

  test("has the owner's books once it is given Reports", async () => {
    await owner.cashOut('Rent', 9000);
    await owner.addWallet('Bank', 'bank', 5000);
    await syncAll(owner, clerk);
    await allow(clerk, {reports: true});
    await clerk.sync();
    expect(await booksOn(clerk)).toEqual(await booksOn(owner));
  });
});
