import {openShop} from '@test/support/shop';
import {listUsualItemsFirst} from './usualItems';

test('what was sold lately is offered before what was only bought', async () => {
  const shop = await openShop();
  await shop.buy([[await shop.addItem('Atta'), 1, 100]]);
  await shop.sell([[await shop.addItem('Sugar'), 1, 165]]);
  const items = await listUsualItemsFirst(shop.books, 'sale');
  expect(items.map(item => item.name)).toEqual(['Sugar', 'Atta']);
});
