import fc from 'fast-check';

import {reportView} from '@documents/reports';
import {wordingFor} from '@documents/wording';
import {addDays} from '@domain/days';
import {sumOf} from '@domain/decimals';
import {REPORT_NAMES} from '@domain/reports';
import {amountWithin} from '@domain/reports/cashFlow';
import {reportIn} from '@domain/reports/fromLedger';
import {arbitraryTrade, playTrade} from '@test/support/arbitraryTrade';
import {DECEMBER, ledgerFrom, TO_THE_15TH} from '@test/support/reports';
import {openShop, rs, units} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';
import {readMovesWithin} from './movesWithin';
import {readReport} from './reports';

describe('the worked month', () => {
  let books;
  beforeAll(async () => ({books} = await workedMonth()));

  test('cash flow leaves the transfer out', async () => {
    expect(await readReport(books, 'cashFlow', DECEMBER)).toMatchObject({
      moneyIn: rs(9823),
      moneyOut: rs(28_940),
    });
  });

  test('cash flow is split by why the money moved', async () => {
    const {flows} = await readReport(books, 'cashFlow', DECEMBER);
    expect(
      Object.fromEntries(flows.map(({flow, amount}) => [flow, amount / 100])),
    ).toEqual({
      sales: 2823,
      collections: 7000,
      otherIn: 0,
      purchases: -2740,
      partyPayments: -5000,
      otherOut: -21_200,
    });
  });

  test('each wallet runs from its opening to its closing', async () => {
    expect(
      (await readReport(books, 'cashFlow', DECEMBER)).wallets,
    ).toMatchObject([
      {opening: rs(20_000), transfers: rs(3000), closing: rs(5083)},
      {opening: rs(5000), transfers: rs(-3000), closing: rs(800)},
    ]);
  });

  test('an advance is not netted against what customers owe', async () => {
    expect(await readReport(books, 'ageing', DECEMBER)).toMatchObject({
      customer: {buckets: [rs(1350), 0, rs(1000), 0], pastDue: rs(1000)},
      supplier: {buckets: [rs(11_600), rs(4340), 0, 0], pastDue: rs(4340)},
    });
  });

  test('ageing on the 15th is as it stood then', async () => {
    expect(await readReport(books, 'ageing', TO_THE_15TH)).toMatchObject({
      customer: {buckets: [rs(1350), rs(3000), 0, 0]},
      supplier: {buckets: [rs(21_600), 0, 0, 0], pastDue: 0},
    });
  });

  test("a customer's advance is payable", async () => {
    expect(await readReport(books, 'balances', DECEMBER)).toMatchObject({
      receivable: rs(2350),
      payable: rs(18_715),
    });
  });

  test('stock is valued at its average cost', async () => {
    expect(await readReport(books, 'stock', DECEMBER)).toMatchObject({
      value: rs(12_078.44),
      items: [
        {qty: units(60), value: rs(8844.44)},
        {qty: units(6), value: rs(3234)},
      ],
    });
  });

  test('stock that was below zero on the day is worth nothing', async () => {
    const {items} = await readReport(books, 'stock', {
      from: '2026-12-05',
      to: '2026-12-05',
    });
    expect(items[1]).toMatchObject({name: 'Ghee', qty: units(-3), value: 0});
  });
});

test('the customer with the most past due comes before one who owes more', async () => {
  const shop = await openShop();
  await shop.gave(await shop.addParty('Ali'), 9000);
  await shop.gave(await shop.addParty('Bilal'), 100, 'goods', {
    date: '2026-10-01',
  });
  const {customer} = await readReport(shop.books, 'ageing', DECEMBER);
  expect(customer.parties.map(party => party.name)).toEqual(['Bilal', 'Ali']);
});

test('a long period goes by month, cut to its own ends', async () => {
  const shop = await openShop();
  for (const date of [
    '2026-09-09',
    '2026-09-10',
    '2026-09-30',
    '2026-12-20',
    '2026-12-21',
  ])
    await shop.sell([['Tea', 1, 100]], {date});
  const {spans} = await readReport(shop.books, 'cashFlow', {
    from: '2026-09-10',
    to: '2026-12-20',
  });
  expect(spans).toEqual([
    {from: '2026-09-10', to: '2026-09-30', moneyIn: rs(200), moneyOut: 0},
    {from: '2026-12-01', to: '2026-12-20', moneyIn: rs(100), moneyOut: 0},
  ]);
});

const anyPeriod = fc
  .tuple(fc.oneof(fc.constant(0), fc.nat(130)), fc.nat(130))
  .map(([daysAgo, length]) => {
    const to = addDays(DECEMBER.to, -daysAgo);
    return {from: addDays(to, -length), to};
  });

test("a phone's cached totals and the records themselves give the same reports, for any trade and period", () =>
  fc.assert(
    fc.asyncProperty(arbitraryTrade, anyPeriod, async (steps, period) => {
      const {books} = await playTrade(steps);
      const ledger = await ledgerFrom(books);
      const asShown = report => {
        const view = reportView(
          report,
          wordingFor('en', ledger.shop, DECEMBER.to),
        );
        return {...view, listings: view.listings()};
      };
      for (const name of REPORT_NAMES)
        expect(asShown(await readReport(books, name, period))).toEqual(
          asShown(reportIn(ledger, name, period)),
        );
    }),
    {numRuns: 25},
  ));

test('the entries behind each row of the cash flow add up to that row', () =>
  fc.assert(
    fc.asyncProperty(arbitraryTrade, anyPeriod, async (steps, period) => {
      const {books} = await playTrade(steps);
      const sumBehind = async filter =>
        sumOf((await readMovesWithin(books, filter)).rows, entry =>
          amountWithin(entry, filter),
        );
      const {flows, wallets, spans} = await readReport(
        books,
        'cashFlow',
        period,
      );
      for (const {flow, amount} of flows)
        expect(await sumBehind({...period, flow})).toBe(amount);
      for (const {wallet, opening, closing} of wallets)
        expect(await sumBehind({...period, walletId: wallet.id})).toBe(
          closing - opening,
        );
      for (const span of spans)
        expect(await sumBehind(span)).toBe(span.moneyIn - span.moneyOut);
    }),
    {numRuns: 15},
  ));
