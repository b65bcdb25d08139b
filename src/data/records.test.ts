import {openShop} from '@test/support/shop';
import {readEntry} from './entries';
import {readEntryWithHistory} from './entryHistory';
import {readItem} from './items';
import {readPartyAccount} from './parties';

test.each([
  ['an entry', readEntry],
  ["an entry's history", readEntryWithHistory],
  ['a party', readPartyAccount],
  ['an item', readItem],
])(
  '%s that has left the phone is said to be no longer there',
  async (_, read) => {
    const {books} = await openShop();
    await expect(read(books, books.newId())).rejects.toThrow(
      'server.not_found',
    );
  },
);
