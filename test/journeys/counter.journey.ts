import {fillBill, saveBill, walkInSale} from '@dev/driver/bills';
import {addDealing, addParty} from '@dev/driver/parties';
import {expect, test} from '@test/support/journey';

/** Leaves the phone on Home, with Bilal as a recent customer who owes 350. */
async function serveBilal(phone) {
  await addParty(phone, {name: 'Bilal', phone: '0301 2345678'});
  await addDealing(phone, 'gave', '350');
  await phone.tap('Back', 'Home');
  phone.taps = 0;
}

test('a walk-in cash sale takes 2 taps from Home', async ({phone}) => {
  phone.taps = 0;
  await walkInSale(phone, '120');
  await phone.sees('Cash in today Rs 120');
  expect(phone.taps).toBe(2);
});

test('credit to a recent customer takes 3 taps from Home', async ({phone}) => {
  await serveBilal(phone);
  await phone.tap("Open Bilal's account");
  await addDealing(phone, 'gave', '100');
  await phone.sees('Bilal owes you Rs 450');
  expect(phone.taps).toBe(3);
});

test('a payment from a recent customer takes 3 taps from Home', async ({
  phone,
}) => {
  await serveBilal(phone);
  await phone.tap("Open Bilal's account");
  await addDealing(phone, 'got', '100');
  await phone.sees('Bilal owes you Rs 250');
  expect(phone.taps).toBe(3);
});

test("a recent customer's statement reaches WhatsApp in 2 taps from Home", async ({
  phone,
}) => {
  await serveBilal(phone);
  await phone.tap("Open Bilal's account", 'Share to WhatsApp');
  await expect
    .poll(() => phone.happenings())
    .toMatchObject([{what: 'WhatsApp to +923012345678'}]);
  expect(phone.taps).toBe(2);
});

test('a list that was covered during a payment shows it on coming back', async ({
  phone,
}) => {
  await serveBilal(phone);
  await phone.tap("Open Bilal's account");
  await addDealing(phone, 'got', '100');
  await phone.tap('Back', 'Parties');
  await phone.sees('Rs 250 owes you');
});

test('an empty Home leads to the first customer, sale and statement, and then steps aside', async ({
  phone,
}) => {
  await phone.tap('Add your first customer…');
  await phone.type('Name', 'Bilal');
  await phone.tap('Save');
  await phone.sees('Nothing due');
  await phone.tap('Back', 'Write your first sale…');
  await fillBill(phone, 'sale', {party: 'Bilal', amount: '500'});
  await saveBill(phone);
  await phone.tap('Back', 'Send your first statement…', 'Share to WhatsApp');
  await expect.poll(() => phone.happenings()).toHaveLength(1);
  await phone.tap('Back');
  await phone.sees('Receivable Rs 500');
  await phone.doesNotSee('Start your book');
});

test('choosing Urdu under More turns the app round at once', async ({
  phone,
}) => {
  await phone.tap('More', 'Language…', 'اردو');
  const [home, more] = [
    await phone.control('ہوم').boundingBox(),
    await phone.control('مزید').boundingBox(),
  ];
  expect(home.x).toBeGreaterThan(more.x);
});
