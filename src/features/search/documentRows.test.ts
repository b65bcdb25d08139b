import {addPhoto} from '@test/support/photos';
import {openShop} from '@test/support/shop';
import {listDocuments} from '@/data/attachments';
import {documentRows, partiesWithPhotos} from './documentRows';

const TEA = [['Tea', 1, 50]];

test("a paper is filed under its bill's month, whenever it was photographed", async () => {
  const shop = await openShop();
  for (const date of ['2025-12-09', '2026-12-01', '2026-12-02', '2026-12-03'])
    await addPhoto(shop, await shop.buy(TEA, {date}));
  const rows = documentRows(await listDocuments(shop.books), 2);
  expect(
    rows.map(row => (row.is === 'month' ? row.key : row.photos.length)),
  ).toEqual(['2026-12', 2, 1, '2025-12', 1]);
});

test("a void bill's photo is not among the papers for the accountant", async () => {
  const shop = await openShop();
  const bill = await shop.buy(TEA);
  await addPhoto(shop, bill);
  await shop.void(bill);
  expect(await listDocuments(shop.books)).toEqual([]);
});

test('suppliers with papers are offered before customers', async () => {
  const shop = await openShop();
  const madina = await shop.addParty('Madina', {type: 'supplier'});
  await addPhoto(shop, await shop.buy(TEA, {party: madina}));
  await addPhoto(shop, await shop.gave(madina, 50, shop.cash));
  await addPhoto(
    shop,
    await shop.sell(TEA, {party: await shop.addParty('Ali')}),
  );
  await addPhoto(shop, await shop.cashOut('Rent', 900));
  expect(partiesWithPhotos(await listDocuments(shop.books))).toMatchObject([
    {name: 'Madina', count: 2},
    {name: 'Ali', count: 1},
  ]);
});
