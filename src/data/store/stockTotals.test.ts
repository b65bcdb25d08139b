import {openShop, rs, units} from '@test/support/shop';
import {amend} from '../save';

let shop;
beforeEach(async () => {
  shop = await openShop();
});

const stock = (count, cost) => ({qty: units(count), avgCost: rs(cost)});

async function buyTenThenSellFive() {
  const item = await shop.addItem('Soap', 10, 50);
  const purchase = await shop.buy([[item, 10, 70]]);
  await shop.sell([[item, 5, 100]]);
  return {item, purchase};
}

test('a purchase averages the cost, and a sale leaves it', async () => {
  const {item} = await buyTenThenSellFive();
  expect(await shop.stockOf(item)).toMatchObject(stock(15, 60));
});

test('an edited purchase gives the cost that it would have given at first', async () => {
  const {item, purchase} = await buyTenThenSellFive();
  await shop.edit(purchase, shop.billFields([[item, 10, 66]]));
  expect(await shop.stockOf(item)).toMatchObject(stock(15, 58));
});

test('a void purchase gives back the old cost', async () => {
  const {item, purchase} = await buyTenThenSellFive();
  await shop.void(purchase);
  expect(await shop.stockOf(item)).toMatchObject(stock(5, 50));
});

test('a purchase into negative stock sets its own cost', async () => {
  const item = await shop.addItem('Soap');
  await shop.sell([[item, 3, 100]]);
  await shop.buy([[item, 12, 90]]);
  expect(await shop.stockOf(item)).toMatchObject(stock(9, 90));
});

test("a purchase's discount lowers the cost", async () => {
  const item = await shop.addItem('Soap');
  await shop.buy([[item, 20, 50]], {discount: 100});
  expect(await shop.stockOf(item)).toMatchObject(stock(20, 45));
});

test('a sale after a count comes off the counted quantity', async () => {
  const item = await shop.addItem('Soap', 10, 50);
  await shop.count(item, 8);
  await shop.sell([[item, 1, 100]]);
  expect(await shop.stockOf(item)).toMatchObject(stock(7, 50));
});

test("a delivery entered the next day is already in its own day's count", async () => {
  const item = await shop.addItem('Soap', 10, 50);
  await shop.count(item, 30);
  shop.setDay('2027-01-01');
  await shop.buy([[item, 20, 50]], {date: '2026-12-31'});
  expect(await shop.stockOf(item)).toMatchObject(stock(30, 50));
});

test('a corrected opening quantity is carried through later sales', async () => {
  const rice = await shop.addItem('Rice', 10, 100);
  await shop.sell([[rice, 3, 120]]);
  await amend(shop.books, 'items', rice.id, {openingQty: units(20)});
  expect((await shop.stockOf(rice)).qty).toBe(units(17));
});
