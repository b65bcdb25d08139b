/** A covered screen reads the books again only when it comes back to the front. */
import {voidEntry} from '@dev/driver/bills';
import {addDealing, addParty, openParty} from '@dev/driver/parties';
import {numberOf} from '@dev/driver/sync';
import {expect, test} from '@test/support/journey';
import {sharedPdf} from '@test/support/pdf';

test.beforeEach(async ({phone}) => {
  await addParty(phone, {name: 'Bilal', phone: '0301 2345678', opening: '700'});
  await phone.sees('Bilal owes you Rs 700');
});

async function tapBeforeCatchingUp(phone, ...names) {
  await phone.set({readsStall: true});
  await phone.tap(...names);
  await phone.set({readsStall: false});
}

/** Another phone of the same owner, on Bilal's screen. */
async function secondPhone(phone, newPhone) {
  const second = await newPhone();
  await second.signIn(await numberOf(phone));
  await openParty(second, 'Bilal');
  return second;
}

/** Resolves once the lists have been laid out for the new height, as when a keyboard comes or goes. */
async function resize({page}, height) {
  await page.setViewportSize({width: 360, height});
  await page.screenshot();
}

test('a list that is laid out again while covered still gets the new entry', async ({
  phone,
  newPhone,
}) => {
  const second = await secondPhone(phone, newPhone);
  await phone.tap('You got');
  await resize(phone, 300);
  await addDealing(second, 'gave', '120');
  await phone.sees('Rs 820');
  await resize(phone, 640);
  await phone.tap('Close');
  await phone.sees('Rs 120 Owes 820');
});

test('a list that fails to catch up says so', async ({phone}) => {
  await addDealing(phone, 'gave', '350');
  await phone.tap('Back', 'Home', 'Search', 'Bilal…');
  await voidEntry(phone);
  await phone.set({airplane: true, readsFail: true});
  await phone.tap('Back');
  await phone.sees("This didn't open");
  await resize(phone, 844);
  expect(await phone.words()).not.toContain('Rs 350');
});

test('a report that is exported before it catches up has the new payment', async ({
  phone,
}) => {
  await phone.tap('Back', 'Reports', 'Receivables and payables…', 'Bilal…');
  await addDealing(phone, 'got', '200');
  await phone.sees('Bilal owes you Rs 500');
  await tapBeforeCatchingUp(phone, 'Back', 'Export PDF');
  expect((await sharedPdf(phone)).text).toContain('Receivable Rs 500');
});

test('Call dials the new number before the screen has caught up with it', async ({
  phone,
  newPhone,
}) => {
  const second = await secondPhone(phone, newPhone);
  await phone.tap('Statement PDF');
  await second.tap('More actions', 'Edit');
  await second.type('Name', 'Bilal Butt');
  await second.type('Phone number', '0333 4455667');
  await second.tap('Save');
  await phone.sees('Statement for Bilal Butt');
  await tapBeforeCatchingUp(phone, 'Back', 'Call');
  await expect
    .poll(() => phone.happenings())
    .toEqual([{what: 'Dialled +923334455667'}]);
});

test('the first statement opens for a customer whom Home has yet to read', async ({
  phone,
}) => {
  await tapBeforeCatchingUp(
    phone,
    'Back',
    'Home',
    'Send your first statement…',
  );
  await phone.sees('Statement Bilal');
});
