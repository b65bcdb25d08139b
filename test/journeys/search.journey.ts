import {cashOut} from '@dev/driver/cashbook';
import {addParty} from '@dev/driver/parties';
import {goOfflineWithoutPhotos, scanInvoice} from '@dev/driver/scanner';
import {expect, test} from '@test/support/journey';

test.beforeEach(async ({phone}) => {
  await phone.setDay('2026-12-31');
  await addParty(phone, {name: 'Madina Traders', type: 'supplier'});
  await phone.sees('Nothing due');
  await phone.tap('Back', 'Home');
  await scanInvoice(phone, {
    supplier: 'Madina',
    billNo: 'INV-007',
    amount: '12500',
    date: '2025-12-03',
  });
});

test("last year's bill is found by its amount, among the entries with a photo", async ({
  phone,
}) => {
  await cashOut(phone, {amount: '12500', note: 'Rent'});
  await phone.tap('Home', 'Search');
  await phone.type('Name, bill no., amount, item', 'Rs 12,500');
  await phone.sees('Rent', 'Madina Traders');
  await phone.tap('Has a photo');
  await phone.doesNotSee('Rent');
  await phone.tap('Madina Traders…');
  await phone.sees('Purchase INV-007', 'Photos');
});

async function sharedNames(phone) {
  return (await phone.happenings()).map(each => each.file.name);
}

test("a month's papers are shared under names that say what they are", async ({
  phone,
}) => {
  await scanInvoice(phone, {supplier: 'Madina', amount: '800'});
  await phone.tap('Search', 'Documents', 'Share December 2025');
  await expect
    .poll(() => sharedNames(phone))
    .toEqual(['2025-12-03_Madina-Traders_INV-007.jpg']);
});

test("a supplier's papers of every month are shared together", async ({
  phone,
}) => {
  await scanInvoice(phone, {supplier: 'Madina', amount: '800'});
  await phone.tap(
    'Search',
    'Documents',
    'Whose papers:…',
    'Madina Traders Supplier…',
    'Share all 2 photos',
  );
  await expect
    .poll(() => sharedNames(phone))
    .toEqual([
      '2026-12-31_Madina-Traders.jpg',
      '2025-12-03_Madina-Traders_INV-007.jpg',
    ]);
});

test('sharing a month asks before it leaves out a photo that has not arrived', async ({
  phone,
}) => {
  await goOfflineWithoutPhotos(phone);
  await scanInvoice(phone, {
    supplier: 'Madina',
    amount: '800',
    date: '2025-12-20',
  });
  await phone.tap('Search', 'Documents', 'Share December 2025');
  await phone.sees('1 photo is not on this phone yet');
  await phone.tap('Share the rest');
  await expect
    .poll(() => phone.happenings())
    .toMatchObject([{file: {name: '2025-12-20_Madina-Traders.jpg'}}]);
});
