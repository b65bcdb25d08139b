import {addDays} from '@domain/days';
import {openShop, rs} from '@test/support/shop';
import {deleteParty} from './deleteParty';
import {listParties} from './parties';

let shop, party;
beforeEach(async () => {
  shop = await openShop();
  party = await shop.addParty('Bilal');
});

const ago = days => ({date: addDays(shop.books.today(), -days)});

test('with 30 credit days, day 30 is not past due', async () => {
  await shop.gave(party, 100, 'goods', ago(30));
  expect(await shop.accountOf(party)).toMatchObject({
    buckets: [rs(100), 0, 0, 0],
    pastDue: 0,
  });
});

test('with 30 credit days, day 31 is past due', async () => {
  await shop.gave(party, 100, 'goods', ago(31));
  expect(await shop.accountOf(party)).toMatchObject({
    buckets: [0, rs(100), 0, 0],
    pastDue: rs(100),
  });
});

test('a payment settles the oldest credit first', async () => {
  await shop.gave(party, 100, 'goods', ago(95));
  await shop.gave(party, 200, 'goods', ago(5));
  await shop.got(party, 70);
  expect((await shop.accountOf(party)).buckets).toEqual([
    rs(200),
    0,
    0,
    rs(30),
  ]);
});

test('what is paid with a bill settles that bill, and not older credit', async () => {
  await shop.gave(party, 100, 'goods', ago(65));
  await shop.sell([['Tea', 1, 500]], {party, paid: 400});
  expect((await shop.accountOf(party)).buckets).toEqual([
    rs(100),
    0,
    rs(100),
    0,
  ]);
});

test('an old advance is never past due', async () => {
  await shop.got(party, 500, shop.cash, ago(100));
  expect((await shop.accountOf(party)).pastDue).toBe(0);
});

test('parties are listed by name, whatever its case', async () => {
  for (const name of ['Zubair', 'ali', 'Kiran']) await shop.addParty(name);
  const listed = await listParties(shop.books);
  expect(listed.map(({name}) => name)).toEqual([
    'ali',
    'Bilal',
    'Kiran',
    'Zubair',
  ]);
});

test.each([
  [30, 0],
  [31, 300],
])(
  'in the list, an entry and an opening balance of %i days ago leave %i past due',
  async (days, pastDue) => {
    const ali = await shop.addParty('Ali', {
      openingBalance: rs(200),
      openingDate: ago(days).date,
    });
    await shop.gave(ali, 100, 'goods', ago(days));
    expect((await listParties(shop.books))[0].pastDue).toBe(rs(pastDue));
  },
);

test('both of two parties with one name are marked as sharing it', async () => {
  for (const name of ['bilal', 'Kiran']) await shop.addParty(name);
  const listed = await listParties(shop.books);
  expect(listed.map(({sharesName}) => sharesName)).toEqual([true, true, false]);
});

test('a name is not shared with a deleted party', async () => {
  await deleteParty(shop.books, party.id);
  await shop.addParty('Bilal');
  expect(await listParties(shop.books)).toMatchObject([{sharesName: false}]);
});

test('a party who owes something is not deleted', async () => {
  await shop.gave(party, 100);
  await expect(deleteParty(shop.books, party.id)).rejects.toThrow(
    'parties.settleToDelete',
  );
});

test('a deleted party comes back into view when a late entry leaves a balance', async () => {
  await deleteParty(shop.books, party.id);
  await shop.gave(party, 100);
  expect(await listParties(shop.books)).toMatchObject([{name: 'Bilal'}]);
});
