import {fillBill, pickParty, saveBill, writeBill} from '@dev/driver/bills';
import {cashOut} from '@dev/driver/cashbook';
import {addItem} from '@dev/driver/items';
import {addParty} from '@dev/driver/parties';
import {
  fillInvoice,
  photograph,
  scanInvoice,
  startScan,
  takePhoto,
} from '@dev/driver/scanner';
import {PAPER_BILL_SIZE} from '@dev/sample/paperBill';
import {test} from '@test/support/clerkAtWork';
import {expect} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';

async function addSupplier(phone, name, opening = '') {
  await addParty(phone, {name, type: 'supplier', opening});
  await phone.sees('You gave');
  await phone.tap('Back', 'Home');
}

test("acceptance 7: scanning a supplier's bill whose number is already in the book gives a warning", async ({
  phone,
}) => {
  await addSupplier(phone, 'Madina');
  await writeBill(phone, 'purchase', {
    party: 'Madina',
    billNo: 'INV-007',
    amount: '5000',
  });
  await phone.tap('Back');

  await startScan(phone, 'supplier_invoice');
  await fillInvoice(phone, {
    supplier: 'Madina',
    billNo: 'inv 7',
    amount: '5200',
  });
  await phone.tap('Save');
  await phone.sees(
    'Madina already has an entry with this number.',
    'Purchase INV-007',
  );

  await phone.tap('Cancel', 'Back', 'Discard');
  await phone.sees('Payable Rs 5,000');
});

test('a scanned invoice changes the stock once its items are added', async ({
  phone,
}) => {
  await addItem(phone, {name: 'Sugar', unit: 'kg'});
  await addSupplier(phone, 'Madina');
  await startScan(phone, 'supplier_invoice');
  await fillInvoice(phone, {supplier: 'Madina', amount: '2900'});
  await phone.sees(
    'Rs 2,900 is on credit from Madina. No wallet changes. Stock changes only if items are added.',
  );

  await phone.tap('Save and add items');
  await fillBill(phone, 'purchase', {
    lines: [{item: 'Sugar', qty: '20', price: '145'}],
  });
  await saveBill(phone);
  await phone.sees('Photos', 'From a photo');
  await phone.tap('Back');
  await phone.sees('Payable Rs 2,900');
  await phone.tap('Items');
  await phone.sees('20 kg');
});

test("with the camera refused, a receipt from the gallery pays off a supplier's balance", async ({
  phone,
}) => {
  await addSupplier(phone, 'Madina', '5000');
  await phone.set({cameraRefused: true});
  await phone.tap('Scan bill', 'Take a photo');
  await phone.sees('Choose a photo from the gallery,');
  await phone.pickPhoto('Choose from gallery', await photograph(phone));
  await phone.tap('Cash receipt…', 'It went out', 'Choose party');
  await pickParty(phone, 'Madina');
  await phone.type('Amount', '2000');
  await phone.sees(
    'Rs 2,000 goes out of Cash.',
    'You will owe Madina Rs 3,000',
  );
  await saveBill(phone);
  await phone.tap('Back');
  await phone.sees('Payable Rs 3,000', 'Cash out today Rs 2,000');
});

test("a retaken photo that can't be read says so, and keeps the form", async ({
  phone,
}) => {
  await startScan(phone, 'handwritten');
  await phone.type('Amount', '750');
  await phone.tap('Paid now', 'Retake');
  await phone.pickPhoto('Choose from gallery', Buffer.from('not a picture'));
  await phone.sees("That photo couldn't be used.");
  await phone.tap('Close');
  await saveBill(phone);
  await phone.sees('Rs 750', 'Photos');
});

test('a good photo takes away the message about the one before it', async ({
  phone,
}) => {
  await phone.tap('Scan bill');
  await phone.pickPhoto('Choose from gallery', Buffer.from('not a picture'));
  await phone.sees("That photo couldn't be used.");
  await phone.pickPhoto('Choose from gallery', await photograph(phone));
  await phone.sees('What is this paper?');
  expect(await phone.words()).not.toContain("That photo couldn't be used.");
});

test('a scan on a full phone says so, and is saved once there is room', async ({
  phone,
}) => {
  await startScan(phone, 'handwritten');
  await phone.type('Amount', '750');
  await phone.set({diskFull: true});
  await phone.tap('Paid now', 'Save');
  await phone.sees("The phone's storage is full,");

  await phone.set({diskFull: false});
  await saveBill(phone);
  await phone.sees('Rs 750', 'Photos');
});

test("a clerk who can't add items to a scanned bill is told that stock does not change", async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({sell: true});
  await takePhoto(clerk);
  await clerk.type('Amount', '750');
  await clerk.tap('Paid now');
  await clerk.sees('Stock does not change.');
});

test('a double tap enlarges a photo that was added to an entry', async ({
  phone,
}) => {
  await cashOut(phone, {amount: '9000', note: 'Rent'});
  await phone.tap('Rent…', 'Add a photo…');
  await phone.pickPhoto('Take a photo', await photograph(phone));
  await phone.tap('Save', 'Open photo 1');
  await phone.sees('Pinch or double-tap to zoom');

  const photo = phone.front.getByLabel('Photo of the paper');
  const {width} = phone.page.viewportSize();
  await phone.page.mouse.dblclick(width / 2, 300, {delay: 30});
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * width);
});

test("a bill photographed with no signal shows on the owner's second phone once there is one", async ({
  newPhone,
}) => {
  const number = newNumber();
  const first = await newPhone();
  await first.signIn(number);
  await first.setUpShop('Noor General Store');
  await first.set({airplane: true});
  await addSupplier(first, 'Madina');
  await scanInvoice(first, {supplier: 'Madina', amount: '2900'});
  await first.set({airplane: false});
  await first.sees('Backed up');

  const second = await newPhone();
  await second.signIn(number);
  await second.tap('Madina…', 'Open photo 1');
  await expect(
    second.front.getByLabel('Photo of the paper').locator('img'),
  ).toHaveJSProperty('naturalWidth', PAPER_BILL_SIZE.width);
});

test('a scan that is discarded leaves no photo on the phone', async ({
  phone,
}) => {
  const countFiles = () =>
    phone.page.evaluate(
      async () => (await (await caches.open('photos')).keys()).length,
    );
  await startScan(phone, 'voucher');
  expect(await countFiles()).toBe(1);
  await phone.tap('Back', 'Discard');
  await expect.poll(countFiles).toBe(0);
});
