import fc from 'fast-check';

import {addDays} from '@domain/days';
import {sumOf} from '@domain/decimals';
import {arbitraryTrade, playTrade} from '@test/support/arbitraryTrade';
import {openShop, rs} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';
import {readCashbookDay} from './cashbook';
import {readWalletContext} from './wallets';

describe('in the worked month', () => {
  let shop;
  beforeAll(async () => {
    shop = await workedMonth();
  });
  const on = (day, wallet = undefined) =>
    readCashbookDay(shop.books, `2026-12-${day}`, wallet?.id);

  test("the first day opens with the wallets' opening balances", async () => {
    expect((await on('01')).opening).toBe(rs(25_000));
  });

  test('the last day closes with 5,083 in cash and 800 in JazzCash', async () => {
    expect((await on('31', shop.cash)).closing).toBe(rs(5083));
    expect((await on('31', shop.jazzCash)).closing).toBe(rs(800));
  });

  test('a bill moves only what was paid with it', async () => {
    expect(await on('06')).toMatchObject({
      opening: rs(12_823),
      movements: [{change: rs(-2740)}],
      moneyOut: rs(2740),
      closing: rs(10_083),
    });
  });

  test('a bill on credit is not in the cashbook', async () => {
    expect((await on('10')).movements).toEqual([]);
  });

  test('a void bill is listed, and moves nothing', async () => {
    expect(await on('18')).toMatchObject({
      moneyIn: 0,
      movements: [{entry: {status: 'void'}, change: 0}],
    });
  });

  test("a transfer is neither in nor out of the shop's money", async () => {
    expect(await on('22')).toMatchObject({
      moneyIn: 0,
      moneyOut: 0,
      transfers: 0,
      movements: [{change: 0}],
    });
  });

  test('a transfer leaves one wallet and reaches the other', async () => {
    expect((await on('22', shop.jazzCash)).transfers).toBe(rs(-3000));
    expect((await on('22', shop.cash)).transfers).toBe(rs(3000));
  });

  test("a payment by JazzCash is not in the drawer's day", async () => {
    expect(await on('08', shop.cash)).toMatchObject({
      moneyIn: 0,
      movements: [],
    });
  });
});

test('the form for an edited cash out starts from the balance without it', async () => {
  const shop = await openShop({cash: 1000});
  const rent = await shop.cashOut('Rent', 400);
  const {wallets} = await readWalletContext(shop.books, rent.id);
  expect(wallets[0].balance).toBe(rs(1000));
});

test("after any trade, each day's opening plus its movements is its closing and the next day's opening", () =>
  fc.assert(
    fc.asyncProperty(arbitraryTrade, fc.nat(2), async (steps, pick) => {
      const {books, wallets} = await playTrade(steps);
      const oneWallet = wallets[pick];
      let carried = sumOf(
        oneWallet ? [oneWallet] : wallets,
        wallet => wallet.openingBalance,
      );

      for (let daysAgo = 130; daysAgo >= 0; daysAgo--) {
        const day = await readCashbookDay(
          books,
          addDays(books.today(), -daysAgo),
          oneWallet?.id,
        );
        expect(day.opening).toBe(carried);
        carried += sumOf(day.movements, movement => movement.change);
        expect(day.closing).toBe(carried);
        expect(day.opening + day.moneyIn - day.moneyOut + day.transfers).toBe(
          carried,
        );
      }
    }),
    {numRuns: 12},
  ));
