import {serverOn} from '@test/support/server';
import {rs, units} from '@test/support/shop';
import {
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
let owner, bilal, addClerk;
beforeEach(async () => {
  ({owner, bilal, addClerk} = await syncedShop(server));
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

describe('two clerks who each sell 3 of 10 offline', () => {
  let sugar, clerks;
  beforeEach(async () => {
    sugar = await owner.addItem('Sugar', 10, 145);
    await owner.sync();
    clerks = [await addClerk(), await addClerk()];
    for (const clerk of clerks) await clerk.sell([[sugar, 3, 165]]);
    await syncAll(...clerks, owner);
  });

  test('leave 4 on every phone', async () => {
    for (const phone of [owner, ...clerks])
      expect((await phone.stockOf(sugar)).qty).toBe(units(4));
  });

  test('use two bill numbers', async () => {
    expect((await owner.entries()).map(entry => entry.billNo).sort()).toEqual([
      'B-101',
      'C-101',
    ]);
  });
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
