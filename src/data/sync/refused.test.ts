import {serverOn} from '@test/support/server';
import {rs} from '@test/support/shop';
import {booksOn, syncAll, syncedShop} from '@test/support/syncedPhone';
import {
  discardRefused,
  redateRefused,
  retryRefused,
  startEditingRefused,
  stopEditingRefused,
} from './refused';
import {wipeBooks} from './wipe';

const server = serverOn('memory');
const YEAR = 365 * 86_400_000;
let owner, bilal, addClerk, allow;
beforeEach(async () => {
  ({owner, bilal, addClerk, allow} = await syncedShop(server));
});

test('when the second of five changes is refused, the other four arrive and it is listed with its reason', async () => {
  const clerk = await addClerk({sell: true});
  await clerk.sell([['Tea', 1, 10]]);
  await clerk.got(bilal, 20);
  for (const price of [30, 40, 50]) await clerk.sell([['Tea', 1, price]]);
  await syncAll(clerk, owner);
  expect(await owner.totals()).toEqual([10, 30, 40, 50]);
  expect(await clerk.totals()).toEqual([10, 30, 40, 50]);
  expect(await clerk.refused()).toMatchObject([
    {code: 'forbidden', change: {record: {total: rs(20)}}},
  ]);
});

test('a refused edit goes back to the entry that stands', async () => {
  const clerk = await addClerk({collect: true, reports: true});
  const goods = await clerk.gave(bilal, 350);
  await clerk.edit(goods, {total: rs(1)});
  await syncAll(clerk, owner);
  expect(await clerk.totals()).toEqual([350]);
  expect(await booksOn(clerk)).toEqual(await booksOn(owner));
});

test('an entry whose new party is refused waits for it, and follows when that is retried', async () => {
  const clerk = await addClerk({stock: true});
  const supplier = await clerk.addParty('Madina Traders', {type: 'supplier'});
  await clerk.buy([['Sugar', 1, 145]], {party: supplier});
  await clerk.sync();
  const refused = await clerk.refused();
  expect(refused.map(({code}) => code)).toEqual([
    'forbidden',
    'missing_record',
  ]);

  await allow(clerk, {stock: true, parties: true});
  await retryRefused(clerk.books, [refused[0].opId]);
  await syncAll(clerk, owner);
  expect((await owner.accountOf(supplier)).balance).toBe(rs(-145));
});

describe('a sale that is dated next year', () => {
  let sale;
  beforeEach(async () => {
    owner.clockError = YEAR;
    sale = await owner.sell([['Tea', 1, 50]]);
    owner.clockError = 0;
  });
  async function refusedOpId() {
    await owner.sync();
    return (await owner.refused())[0].opId;
  }

  test('waits in the list, out of the books', async () => {
    await owner.sync();
    expect([await owner.totals(), await owner.refused()]).toMatchObject([
      [],
      [{code: 'future_date'}],
    ]);
  });

  test("goes through with today's date and the same bill number", async () => {
    await owner.sync();
    await redateRefused(owner.books);
    await owner.sync();
    expect(await owner.entries()).toMatchObject([
      {date: owner.books.today(), billNo: sale.billNo},
    ]);
  });

  test('is not listed if a later edit had already put its date right', async () => {
    await owner.edit(sale, {date: owner.books.today()});
    await owner.sync();
    expect([await owner.totals(), await owner.refused()]).toEqual([[50], []]);
  });

  test('is listed only as void if it was then voided', async () => {
    await owner.void(sale);
    await owner.sync();
    expect(await owner.refused()).toMatchObject([
      {change: {record: {status: 'void'}}},
    ]);
  });

  test('leaves the list when it is edited and saved', async () => {
    await startEditingRefused(owner.books, await refusedOpId());
    await owner.edit(sale, {date: owner.books.today()});
    await owner.sync();
    expect([await owner.totals(), await owner.refused()]).toEqual([[50], []]);
  });

  test('stays listed, and out of the books, when its edit is given up', async () => {
    await startEditingRefused(owner.books, await refusedOpId());
    await stopEditingRefused(owner.books);
    expect([await owner.totals(), (await owner.refused()).length]).toEqual([
      [],
      1,
    ]);
  });

  test('is gone once it is discarded', async () => {
    await discardRefused(owner.books, await refusedOpId());
    expect([await owner.totals(), await owner.refused()]).toEqual([[], []]);
  });
});

test("wiping a removed clerk's books, even twice, keeps their unsent change and no entry", async () => {
  await owner.gave(bilal, 350);
  await owner.sync();
  const clerk = await addClerk();
  await clerk.gave(bilal, 120);
  const photoFiles = {remove: async () => {}};
  await wipeBooks(clerk.books, photoFiles);
  expect(await wipeBooks(clerk.books, photoFiles)).toMatchObject([
    {record: {partyName: 'Bilal', total: rs(120)}},
  ]);
  expect(await booksOn(clerk)).toMatchObject({
    records: [[{}], [], [], [], [], []],
    versions: [],
    balances: [],
  });
});
