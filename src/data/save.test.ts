import {sql} from 'kysely';

import {messageFor} from '@i18n/refusal';
import {openShop, rs} from '@test/support/shop';
import {newEntry} from './blanks';
import {readEntry} from './entries';
import {readHome} from './home';
import {save} from './save';
import {readVersions} from './versions';

const outboxOf = (shop, record) =>
  shop.books.db
    .selectFrom('outbox')
    .selectAll()
    .where('recordId', '=', record.id)
    .execute();

test("sales are numbered from the phone's letter", async () => {
  const shop = await openShop();
  const sales = [
    await shop.sell([['Tea', 1, 50]]),
    await shop.sell([['Tea', 1, 50]]),
  ];
  expect(sales.map(sale => sale.billNo)).toEqual(['A-101', 'A-102']);
});

test('a sale saved twice at once is saved once', async () => {
  const shop = await openShop();
  const sale = newEntry(shop.books, {
    kind: 'sale',
    ...shop.billFields([['Tea', 1, 50]]),
  });
  await Promise.all([
    save(shop.books, 'entries', sale),
    save(shop.books, 'entries', sale),
  ]);
  expect(await outboxOf(shop, sale)).toHaveLength(1);
});

test("a sale at 00:30 in Dhaka is dated that day, and is in that day's cash in", async () => {
  const shop = await openShop({timeZone: 'Asia/Dhaka'});
  shop.setClock('2027-01-05T00:30:00+06:00');
  const sale = await shop.sell([['Tea', 1, 50]]);
  expect([sale.date, (await readHome(shop.books)).moneyIn]).toEqual([
    '2027-01-05',
    rs(50),
  ]);
});

test('a weighed line goes into the balance as it was rounded on the bill', async () => {
  const shop = await openShop();
  const party = await shop.addParty('Bilal');
  await shop.sell([['Daal', 0.35, 128.5]], {party});
  expect((await shop.accountOf(party)).balance).toBe(rs(44.98));
});

test('an edit keeps the version before it', async () => {
  const shop = await openShop();
  const rent = await shop.cashOut('Rent', 100);
  await shop.edit(rent, {note: 'December rent'});
  const versions = await readVersions(shop.books.db, rent.id);
  expect(versions.map(version => version.record.note)).toEqual([
    'Rent',
    'December rent',
  ]);
});

test("an edit's outbox row names the version that it was made from", async () => {
  const shop = await openShop();
  const rent = await shop.cashOut('Rent', 100);
  await shop.edit(rent, {note: 'December rent'});
  expect((await outboxOf(shop, rent)).map(op => op.baseUpdatedAt)).toEqual([
    null,
    rent.updatedAt,
  ]);
});

test('two changes at once to different fields of an entry both stand', async () => {
  const shop = await openShop();
  const goods = await shop.gave(await shop.addParty('Bilal'), 350);
  await Promise.all([
    shop.edit(goods, {total: rs(400)}),
    shop.edit(goods, {note: 'Rice'}),
  ]);
  expect(await readEntry(shop.books, goods.id)).toMatchObject({
    total: rs(400),
    note: 'Rice',
  });
});

test('a void entry stays void', async () => {
  const shop = await openShop();
  const rent = await shop.void(await shop.cashOut('Rent', 100));
  await expect(shop.edit(rent, {status: 'active'})).rejects.toThrow(
    'problems.alreadyVoid',
  );
});

test('a bill with no party must be paid in full', async () => {
  const shop = await openShop();
  const sale = newEntry(shop.books, {
    kind: 'sale',
    total: rs(500),
    paid: rs(300),
    walletId: shop.cash.id,
  });
  await expect(save(shop.books, 'entries', sale)).rejects.toThrow(
    'paid in full',
  );
});

describe('on a full disk', () => {
  const longBill = Array(200).fill(['x'.repeat(200), 1, 10]);

  async function fullShop() {
    const shop = await openShop();
    await sql`pragma max_page_count = 1`.execute(shop.books.db);
    return shop;
  }

  test('a save says that the storage is full', async () => {
    const shop = await fullShop();
    const error = await shop.sell(longBill).catch(thrown => thrown);
    expect(messageFor(error, 'problems.saveFailed')).toBe('problems.diskFull');
  });

  test('a save changes nothing, so trying again once there is room counts the bill once', async () => {
    const shop = await fullShop();
    await shop.sell(longBill).catch(() => {});
    await sql`pragma max_page_count = 100000`.execute(shop.books.db);
    const sale = await shop.sell(longBill);
    expect([sale.billNo, (await readHome(shop.books)).moneyIn]).toEqual([
      'A-101',
      rs(2000),
    ]);
  });
});
