import fc from 'fast-check';

import {addDays} from '@domain/days';
import {sumOf} from '@domain/decimals';
import {arbitraryTrade, playTrade} from '@test/support/arbitraryTrade';
import {openShop, units} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';
import {readQtyBeforeCount, readStockHistory} from './stockHistory';

test("the worked month's sugar runs from its opening stock to its count, with the forgotten bill in its place", async () => {
  const {books, sugar} = await workedMonth();
  const {rows} = await readStockHistory(books, sugar.id);
  expect(rows.map(row => [row.entry?.date, row.change, row.qty])).toEqual([
    ['2026-12-30', units(-0.25), units(60)],
    ['2026-12-16', units(-4), units(60.25)],
    ['2026-12-10', units(-10), units(64.25)],
    ['2026-12-06', units(50), units(74.25)],
    ['2026-12-04', units(10), units(24.25)],
    ['2026-12-02', units(-5), units(14.25)],
    ['2026-12-01', units(-0.75), units(19.25)],
    [undefined, units(20), units(20)],
  ]);
});

test('a long history comes in pages that miss and repeat nothing', async () => {
  const shop = await openShop();
  const tea = await shop.addItem('Tea', 70, 400);
  for (let sale = 0; sale < 70; sale++)
    await shop.sell([[tea, 1, 460]], {date: addDays('2026-12-01', sale % 10)});

  const first = await readStockHistory(shop.books, tea.id);
  const second = await readStockHistory(shop.books, tea.id, first.next);

  expect([...first.rows, ...second.rows].map(row => row.qty)).toEqual(
    Array.from({length: 71}, (_, left) => units(left)),
  );
  expect(second.next).toBeNull();
});

test('a saved count is compared with the stock just before it', async () => {
  const shop = await openShop();
  const tea = await shop.addItem('Tea', 10, 400);
  await shop.sell([[tea, 1, 460]]);
  const count = await shop.count(tea, 7);
  await shop.sell([[tea, 2, 460]]);
  expect(await readQtyBeforeCount(shop.books, tea.id, count)).toBe(units(9));
});

test("a count moved to an earlier day is compared with that day's stock", async () => {
  const shop = await openShop();
  const tea = await shop.addItem('Tea', 10, 400);
  await shop.sell([[tea, 1, 460]]);
  const moved = {...(await shop.count(tea, 7)), date: '2026-12-30'};
  expect(await readQtyBeforeCount(shop.books, tea.id, moved)).toBe(units(10));
});

test("after any trade, an item's movements add up to its stock", () =>
  fc.assert(
    fc.asyncProperty(arbitraryTrade, async steps => {
      const shop = await playTrade(steps);
      for (const item of shop.items) {
        const {rows} = await readStockHistory(shop.books, item.id);
        expect(sumOf(rows, row => row.change)).toBe(
          (await shop.stockOf(item)).qty,
        );
      }
    }),
    {numRuns: 20},
  ));
