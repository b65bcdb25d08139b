import {addDays} from '@domain/days';
import {openShop, rs} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';
import {readTimeline} from './timeline';

test('each row shows the balance that it left, down to the opening balance', async () => {
  const shop = await workedMonth();
  const {rows} = await readTimeline(shop.books, shop.bilal.id);
  expect(rows.map(row => row.balance)).toEqual(
    [2350, 4350, 4350, 4000, 3000].map(rs),
  );
});

test.each([0, 48, 49, 50, 99, 120])(
  'an opening balance %i days back shows once, in its place among the pages',
  async daysBack => {
    const shop = await openShop();
    const today = shop.books.today();
    const party = await shop.addParty('Bilal', {
      openingBalance: rs(1000),
      openingDate: addDays(today, -daysBack),
    });
    for (let day = 0; day < 100; day++)
      await shop.gave(party, 1, 'goods', {date: addDays(today, -day)});

    let page = await readTimeline(shop.books, party.id);
    const rows = [...page.rows];
    while (page.next) {
      page = await readTimeline(shop.books, party.id, page.next);
      rows.push(...page.rows);
    }

    const earlierEntries = Math.max(99 - daysBack, 0);
    expect(rows.filter(row => !row.entry).map(row => row.balance)).toEqual([
      rs(1000 + earlierEntries),
    ]);
  },
);
