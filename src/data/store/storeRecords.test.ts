import fc from 'fast-check';

import {ageingOn} from '@domain/ageing';
import {balanceOn} from '@domain/balances';
import {sumOf} from '@domain/decimals';
import {openingStock, replayStock, stockMoves} from '@domain/stock';
import {walletMoves} from '@domain/wallets';
import {arbitraryTrade, playTrade} from '@test/support/arbitraryTrade';
import {latestFirst, withNames} from '../entries';
import {listItems} from '../items';
import {listParties} from '../parties';
import {listWallets} from '../wallets';

function afterAnyTrade(check) {
  return fc.assert(
    fc.asyncProperty(arbitraryTrade, async steps => {
      const shop = await playTrade(steps);
      await check(
        shop,
        (await withNames(latestFirst(shop.books.db))).reverse(),
      );
    }),
    {numRuns: 40},
  );
}

describe('after any run of saves, edits and voids', () => {
  test("the list's balances and past-due amounts equal a replay from nothing", () =>
    afterAnyTrade(async ({books, parties}, entries) => {
      const listed = await listParties(books);
      for (const party of parties) {
        const theirs = entries.filter(entry => entry.partyId === party.id);
        expect(listed.find(({id}) => id === party.id)).toMatchObject({
          balance: balanceOn(party, theirs, books.today()),
          pastDue: ageingOn(party, theirs, books.today()).pastDue,
        });
      }
    }));

  test("each party's buckets equal a replay from nothing", () =>
    afterAnyTrade(async (shop, entries) => {
      for (const party of shop.parties) {
        const theirs = entries.filter(entry => entry.partyId === party.id);
        expect((await shop.accountOf(party)).buckets).toEqual(
          ageingOn(party, theirs, shop.books.today()).buckets,
        );
      }
    }));

  test("each wallet's balance equals a replay from nothing", () =>
    afterAnyTrade(async ({books}, entries) => {
      for (const wallet of await listWallets(books)) {
        const moves = entries
          .flatMap(walletMoves)
          .filter(move => move.walletId === wallet.id);
        expect(wallet.balance).toBe(
          wallet.openingBalance + sumOf(moves, move => move.amount),
        );
      }
    }));

  test("each item's stock and cost equal a replay from nothing", () =>
    afterAnyTrade(async ({books}, entries) => {
      for (const item of await listItems(books)) {
        const moves = entries
          .flatMap(stockMoves)
          .filter(move => move.itemId === item.id);
        const days = replayStock(openingStock(item), moves, books.timeZone);
        expect(item).toMatchObject(days.at(-1)?.closing ?? openingStock(item));
      }
    }));
});
