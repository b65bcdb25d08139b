import fc from 'fast-check';

import {arbitraryTrade, playTrade} from '@test/support/arbitraryTrade';
import {openShop, rs} from '@test/support/shop';
import {changeShop, statementFor} from '@test/support/statements';
import {addDays} from './days';
import {sumOf} from './decimals';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};
const TODAY = '2026-12-31';

async function aliSinceJanuary() {
  const shop = await openShop();
  const ali = await shop.addParty('Ali', {
    openingBalance: rs(1000),
    openingDate: '2026-01-10',
  });
  await shop.gave(ali, 500, 'goods', {date: '2026-02-10'});
  await shop.got(ali, 200, shop.cash, {date: '2026-03-10'});
  return {shop, ali};
}

test('all that came before the period is brought forward', async () => {
  const {shop, ali} = await aliSinceJanuary();
  expect(await statementFor(shop, ali, MARCH)).toMatchObject({
    opening: rs(1500),
    closing: rs(1300),
    balanceToday: null,
  });
});

test("a sale on the period's first day is a row, and is not also brought forward", async () => {
  const {shop, ali} = await aliSinceJanuary();
  await shop.sell([['Tea', 1, 70]], {party: ali, date: MARCH.from});
  const {opening, rows} = await statementFor(shop, ali, MARCH);
  expect(opening).toBe(rs(1500));
  expect(rows[0]).toMatchObject({billed: rs(70), balance: rs(1570)});
});

test("March's statement keeps March's balance and ageing after an April payment", async () => {
  const {shop, ali} = await aliSinceJanuary();
  await shop.got(ali, 1000, shop.cash, {date: '2026-04-05'});
  shop.setDay('2026-06-15');
  expect(await statementFor(shop, ali, MARCH)).toMatchObject({
    closing: rs(1300),
    debt: {buckets: [0, rs(500), rs(800), 0]},
    balanceToday: rs(300),
  });
});

test("an old statement's UPI code asks only for what is owed today", async () => {
  const {shop, ali} = await aliSinceJanuary();
  await changeShop(shop, {name: 'A & B', currency: 'INR'});
  await shop.addWallet('UPI', 'upi', 0, {payTo: 'noor@okbank'});
  await shop.got(ali, 999.5);
  expect((await statementFor(shop, ali, MARCH)).howToPay.upiLink).toBe(
    'upi://pay?pa=noor@okbank&pn=A%20%26%20B&am=300.50&cu=INR',
  );
});

test('a party who has paid since is not told how to pay', async () => {
  const {shop, ali} = await aliSinceJanuary();
  await shop.got(ali, 1300);
  expect((await statementFor(shop, ali, MARCH)).howToPay).toBeNull();
});

test('an opening balance inside the period has its own row', async () => {
  const {shop, ali} = await aliSinceJanuary();
  const {opening, rows} = await statementFor(shop, ali, 'allTime');
  expect(opening).toBe(0);
  expect(rows[0]).toMatchObject({
    kind: 'opening',
    date: '2026-01-10',
    billed: rs(1000),
  });
});

test('since last settled starts with the first entry after nothing was due', async () => {
  const {shop, ali} = await aliSinceJanuary();
  await shop.got(ali, 1300, shop.cash, {date: '2026-12-01'});
  await shop.gave(ali, 40, 'goods', {date: '2026-12-09'});
  await shop.gave(ali, 60, 'goods', {date: '2026-12-20'});
  expect((await statementFor(shop, ali, 'sinceSettled')).period).toEqual({
    from: '2026-12-09',
    to: TODAY,
  });
});

test('since last settled is cut to 90 days', async () => {
  const {shop, ali} = await aliSinceJanuary();
  expect((await statementFor(shop, ali, 'sinceSettled')).period).toEqual({
    from: '2026-10-03',
    to: TODAY,
  });
});

describe('for any book and period', () => {
  const daysAgo = fc.nat(135).map(days => addDays(TODAY, -days));

  const always = check =>
    fc.assert(
      fc.asyncProperty(
        arbitraryTrade,
        daysAgo,
        daysAgo,
        async (steps, ...days) => {
          const [from, to] = days.sort();
          const shop = await playTrade(steps);
          for (const party of shop.parties)
            await check(await statementFor(shop, party, {from, to}), shop);
        },
      ),
      {numRuns: 25},
    );

  test('opening plus the rows is the closing balance', () =>
    always(({opening, rows, billed, paid, letGo, closing}) => {
      expect(opening + sumOf(rows, row => row.billed - row.paid)).toBe(closing);
      expect(opening + billed - paid - letGo).toBe(closing);
      expect(rows.at(-1)?.balance ?? opening).toBe(closing);
    }));

  test("the closing balance is the party's balance with later entries taken out", () =>
    always(async ({party, period, closing}, shop) => {
      const later = await shop.books.db
        .selectFrom('entries')
        .select('partyEffect')
        .where('partyId', '=', party.id)
        .where('date', '>', period.to)
        .execute();
      const balance =
        (await shop.accountOf(party)).balance -
        sumOf(later, entry => entry.partyEffect) -
        (party.openingDate > period.to ? party.openingBalance : 0);
      expect(closing).toBe(party.type === 'customer' ? balance : 0 - balance);
    }));

  test("one period's closing is the next one's opening", () =>
    always(async ({party, period, closing}, shop) => {
      const next = {from: addDays(period.to, 1), to: addDays(period.to, 30)};
      expect((await statementFor(shop, party, next)).opening).toBe(closing);
    }));

  test('the unpaid bills add up to the debt', () =>
    always(({debt, closing}) => {
      expect(sumOf(debt?.unpaid ?? [], part => part.left)).toBe(
        Math.max(closing, 0),
      );
    }));
});
