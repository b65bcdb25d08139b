import fc from 'fast-check';

import {tidyLine} from '@domain/text';
import {addPhoto} from '@test/support/photos';
import {openShop} from '@test/support/shop';
import {amend} from './save';
import {searchEntries} from './search';

let shop;
beforeEach(async () => {
  shop = await openShop();
});

async function expectFound(typed, entries, filters = {}) {
  const {rows} = await searchEntries(shop.books, typed, filters);
  expect(rows.map(row => row.id)).toEqual(entries.map(entry => entry.id));
}

test.each([
  ['Madina Traders', 'TRADER'],
  ['علی کریانہ', 'علي'],
  ['रमेश', 'रमे'],
  ['করিম', 'করিম'],
])('the entries of %s are found by typing %s', async (name, typed) => {
  const theirs = await shop.gave(await shop.addParty(name), 100);
  await shop.gave(await shop.addParty('Bilal'), 100);
  await expectFound(typed, [theirs]);
});

test.each(['INV-007', 'inv7', 'inv 07', 'INV/۷', '#inv_7', '007'])(
  'bill INV-007 is found by typing %s',
  async typed => {
    const bill = await shop.buy([['Tea', 1, 50]], {billNo: 'INV-007'});
    await shop.buy([['Tea', 1, 50]], {billNo: 'INV-008'});
    await expectFound(typed, [bill]);
  },
);

test.each([
  '125000',
  '1,25,000',
  'Rs. 125,000/-',
  '125000.00',
  '১২৫০০০',
  '1 25 000',
  'rent rs 125000',
])('rent of Rs 125,000 is found by typing %s', async typed => {
  const rent = await shop.cashOut('Rent', 125_000);
  await shop.cashOut('Rent', 1250);
  await expectFound(typed, [rent]);
});

test('a part-paid bill is found by what was paid', async () => {
  const party = await shop.addParty('Bilal');
  const bill = await shop.sell([['Tea', 1, 1000]], {party, paid: 400});
  await expectFound('400', [bill]);
});

test("a renamed item's bills are found by its old name and its new one", async () => {
  const item = await shop.addItem('Cheeni', 10, 100);
  const bill = await shop.sell([[item, 1, 150]]);
  await shop.sell([['Tea', 1, 50]]);
  await amend(shop.books, 'items', item.id, {name: 'Sugar'});
  await expectFound('sugar', [bill]);
  await expectFound('cheeni', [bill]);
});

test('several words find only the entries that have them all', async () => {
  const party = await shop.addParty('Bilal');
  const both = await shop.sell([['Sugar', 1, 150]], {party});
  await shop.sell([['Tea', 1, 150]], {party});
  await shop.sell([['Sugar', 1, 150]]);
  await expectFound('sugar bilal', [both]);
});

test.each(['%', '_', "'", '"', '\\'])(
  '%s finds only the notes that have it',
  async sign => {
    const marked = await shop.cashOut(`Tax${sign}due`, 100);
    await shop.cashOut('Tax due', 100);
    await expectFound(sign, [marked]);
  },
);

test('"5%" does not find bill number 5', async () => {
  await shop.buy([['Tea', 1, 50]], {billNo: '5'});
  await expectFound('5%', []);
});

test('any note is found by typing it', async () => {
  const notes = fc.string({unit: 'grapheme'}).map(tidyLine).filter(Boolean);
  const entry = await shop.cashOut('Rent', 100);
  await fc.assert(
    fc.asyncProperty(notes, async note => {
      await shop.edit(entry, {note});
      await expectFound(note, [entry]);
    }),
  );
});

test('a box full of one-letter words still gives an answer', async () => {
  const tea = await shop.cashOut('Tea', 100);
  await expectFound('a '.repeat(100), [tea]);
});

test('"You gave" has goods and money given to a party, and "Cash out" the rest', async () => {
  const party = await shop.addParty('Bilal');
  const goods = await shop.gave(party, 100);
  const money = await shop.gave(party, 100, shop.cash);
  const rent = await shop.cashOut('Rent', 100);
  await expectFound('', [money, goods], {kind: 'youGave'});
  await expectFound('', [rent], {kind: 'cashOut'});
});

test('chosen dates include the first day and the last', async () => {
  const sales = [];
  for (const date of ['2026-10-31', '2026-11-01', '2026-11-30', '2026-12-01'])
    sales.push(await shop.sell([['Tea', 1, 50]], {date}));
  await expectFound('tea', [sales[2], sales[1]], {
    period: {from: '2026-11-01', to: '2026-11-30'},
  });
});

test('"Has a photo" lists an entry with two photos once', async () => {
  const rent = await shop.cashOut('Rent', 100);
  await shop.cashOut('Tea', 100);
  await addPhoto(shop, rent);
  await addPhoto(shop, rent);
  const {rows} = await searchEntries(shop.books, '', {hasPhoto: true});
  expect(rows).toMatchObject([{id: rent.id, photoCount: 2}]);
});

test('the second page starts where the first ended', async () => {
  const latestFirst = [];
  for (let count = 0; count < 60; count++)
    latestFirst.unshift((await shop.cashOut('Tea', 20)).id);
  const first = await searchEntries(shop.books, 'tea');
  const second = await searchEntries(shop.books, 'tea', {}, first.next);
  expect([...first.rows, ...second.rows].map(row => row.id)).toEqual(
    latestFirst,
  );
  expect(second.next).toBeNull();
});
