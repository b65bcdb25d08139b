import fc from 'fast-check';

import {addDays} from '@domain/days';
import {isBill} from '@domain/entries';
import {amend} from '@/data/save';
import {openShop, rs, units} from './shop';

const TODAY = '2026-12-31';

const index = fc.nat(2);
const price = fc.integer({min: 100, max: 99_999}).map(paisa => paisa / 100);
const count = fc
  .integer({min: 250, max: 20_000})
  .map(thousandths => thousandths / 1000);

const step = fc.record({
  action: fc.constantFrom(
    'sell',
    'buy',
    'gave',
    'got',
    'cashOut',
    'transfer',
    'count',
    'void',
    'redate',
    'rewrite',
    'reopen',
  ),
  daysAgo: fc.oneof(fc.nat(3), fc.nat(130)),
  party: index,
  item: index,
  means: fc.nat(3),
  amount: price,
  count,
  lines: fc.array(fc.tuple(index, count, price), {minLength: 1, maxLength: 3}),
  target: fc.nat(),
});

/** Any run of saves, edits and voids, over the 130 days up to 31 December 2026. */
export const arbitraryTrade = fc.array(step, {maxLength: 40, size: 'max'});

/** Plays a run in a new shop, with three parties, three items and two wallets. */
export async function playTrade(steps) {
  const shop = await openShop({cash: 1000});
  const wallets = [shop.cash, await shop.addWallet('Bank', 'bank')];
  const items = [
    await shop.addItem('Sugar', 20, 140),
    await shop.addItem('Ghee'),
    await shop.addItem('Tea', 3, 400),
  ];
  const parties = [
    await shop.addParty('Ali', {creditDays: 7}),
    await shop.addParty('Bilal', {
      openingBalance: rs(3000),
      openingDate: addDays(TODAY, -75),
    }),
    await shop.addParty('Madina', {
      type: 'supplier',
      creditDays: 100,
      openingBalance: rs(-900),
      openingDate: addDays(TODAY, -2),
    }),
  ];
  const entries = [];

  for (const each of steps) {
    const date = addDays(TODAY, -each.daysAgo);
    const party = parties[each.party];
    const lines = each.lines.map(([item, ...figures]) => [
      items[item],
      ...figures,
    ]);
    const bill = {
      party: each.means === 3 ? undefined : party,
      wallet: wallets[each.means % 2],
      discount: 0.05 * each.item,
      paid: 0.05 * each.means,
      date,
    };
    const means = [...wallets, 'goods', 'discount'][each.means];
    const earlier = entries[each.target % entries.length];

    const additions = {
      sell: () => shop.sell(lines, bill),
      buy: () => shop.buy(lines, bill),
      gave: () => shop.gave(party, each.amount, means, {date}),
      got: () => shop.got(party, each.amount, means, {date}),
      cashOut: () => shop.cashOut('Rent', each.amount),
      transfer: () => shop.transfer(each.amount, ...wallets),
      count: () => shop.count(items[each.item], each.count),
    };
    const changes = {
      void: () => earlier && shop.void(earlier),
      redate: () => earlier && shop.edit(earlier, {date}),
      rewrite: () =>
        earlier &&
        isBill(earlier.kind) &&
        shop.edit(earlier, shop.billFields(lines, bill)),
      reopen: () =>
        amend(shop.books, 'items', items[each.item].id, {
          openingQty: units(each.count),
          openingCost: rs(each.amount),
        }),
    };
    if (each.action in additions) entries.push(await additions[each.action]());
    else await changes[each.action]();
  }
  return {...shop, parties, items, wallets};
}
