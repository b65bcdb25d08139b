import {searchEntries as searchOnPhone} from '@/data/search';
import {ledgerFrom} from '@test/support/reports';
import {workedMonth} from '@test/support/workedMonth';
import {searchEntries} from './searchEntries';

test.each([
  ['nasreen GHEE', 1],
  ['Rs 15,000', 1],
  ['۴۰۰', 1],
  ['a 102', 1],
  ['madina', 4],
  ['5%', 0],
])(
  '"%s" finds the same %i on the page as on the phone',
  async (typed, count) => {
    const {books} = await workedMonth();
    const ledger = await ledgerFrom(books);
    const onPage = searchEntries(ledger.entries, typed, ledger).reverse();
    expect(onPage).toHaveLength(count);
    expect((await searchOnPhone(books, typed)).rows).toMatchObject(onPage);
  },
);
