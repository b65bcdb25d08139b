import {ageingOn} from '@domain/ageing';
import {stockValue} from '@domain/stock';
import {rs, units} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';
import {latestFirst, withNames} from './entries';
import {readHome} from './home';
import {listWallets} from './wallets';

let shop;
beforeAll(async () => {
  shop = await workedMonth();
});

test('Bilal owes 2,350, of which 1,000 is past due', async () => {
  expect(await shop.accountOf(shop.bilal)).toMatchObject({
    balance: rs(2350),
    buckets: [rs(1350), 0, rs(1000), 0],
    pastDue: rs(1000),
  });
});

test('Nasreen has an advance of 2,775, which is not past due', async () => {
  expect(await shop.accountOf(shop.nasreen)).toMatchObject({
    balance: rs(-2775),
    pastDue: 0,
  });
});

test('Madina Traders is owed 15,940', async () => {
  expect(await shop.accountOf(shop.madina)).toMatchObject({
    balance: rs(-15_940),
    buckets: [rs(-11_600), rs(-4340), 0, 0],
  });
});

test("Bilal's ageing on 15 December is as it stood then", async () => {
  const entries = (
    await withNames(
      latestFirst(shop.books.db).where('partyId', '=', shop.bilal.id),
    )
  ).reverse();
  expect(ageingOn(shop.bilal, entries, '2026-12-15').buckets).toEqual([
    rs(1350),
    rs(3000),
    0,
    0,
  ]);
});

test('Home nets no party against another', async () => {
  expect(await readHome(shop.books)).toMatchObject({
    receivable: rs(2350),
    payable: rs(18_715),
    customersPastDue: 1,
  });
});

test('Cash holds 5,083 and JazzCash 800', async () => {
  expect((await listWallets(shop.books)).map(wallet => wallet.balance)).toEqual(
    [rs(5083), rs(800)],
  );
});

test('sugar is 60 kg, worth 8,844.44', async () => {
  const sugar = await shop.stockOf(shop.sugar);
  expect([sugar.qty, stockValue(sugar)]).toEqual([units(60), rs(8844.44)]);
});

test('ghee is 6 at 539', async () => {
  expect(await shop.stockOf(shop.ghee)).toMatchObject({
    qty: units(6),
    avgCost: rs(539),
  });
});
