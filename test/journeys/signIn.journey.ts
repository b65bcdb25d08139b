import {addDealing, addParty} from '@dev/driver/parties';
import {numberOf} from '@dev/driver/sync';
import {test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';

test('a number that is too short gets a message under its field', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.type('Phone number', '0301-234');
  await phone.tap('Send code');
  await phone.sees('Check the number.');
});

test('an unreachable server says that it cannot connect', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.page.route(`${server.url}/**`, route => route.abort());
  await phone.type('Phone number', newNumber());
  await phone.tap('Send code');
  await phone.sees("Can't connect, try again");
});

test("a Wi-Fi sign-in page is not taken for the server's answer", async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.page.route(`${server.url}/auth/**`, route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Log in</h1>'}),
  );
  await phone.type('Phone number', newNumber());
  await phone.tap('Send code');
  await phone.sees("Can't connect, try again");
});

test('a wrong code says so', async ({newPhone, server}) => {
  const phone = await newPhone();
  const number = newNumber();
  await phone.type('Phone number', number);
  await phone.tap('Send code');
  await phone.sees('Enter the code');
  await phone.type(
    'Six-digit code',
    server.codeFor(number) === '000000' ? '111111' : '000000',
  );
  await phone.sees("That isn't the code.");
});

test('once signed in, the app opens with no network', async ({
  phone,
  server,
}) => {
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await phone.sees('Bilal owes you');
  await phone.page.route(`${server.url}/**`, route => route.abort());
  await phone.restart();
  await phone.sees('Receivable Rs 3,000');
});

test('signing out and in again keeps the books', async ({newPhone}) => {
  const phone = await newPhone();
  const number = newNumber();
  await phone.signIn(number);
  await phone.setUpShop('Noor General Store');
  await addParty(phone, {name: 'Bilal'});
  await addDealing(phone, 'gave', '350');
  await phone.tap('Back', 'More', 'Sign out…', 'Sign out');
  await phone.signIn(number);
  await phone.sees('Receivable Rs 350');
});

test('signing in again waits for books that are slow to close', async ({
  phone,
}) => {
  const number = await numberOf(phone);
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await phone.sees('Bilal owes you');
  await phone.set({readsStall: true});
  await phone.tap('Back', 'More', 'Sign out…', 'Sign out');
  await phone.signIn(number);
  await phone.doesNotSee('Enter the code');
  await phone.set({readsStall: false});
  await phone.sees('Receivable Rs 3,000');
});

test("another number on the same phone sees none of the first shop's books", async ({
  phone,
}) => {
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await phone.sees('Bilal owes you');
  await phone.tap('Back', 'More', 'Sign out…', 'Sign out');
  await phone.signIn(newNumber());
  await phone.setUpShop('Karim Kiryana');
  await phone.tap('Parties');
  await phone.sees('Add your first customer');
});

test('About says that the app is not a bank or lender', async ({phone}) => {
  await phone.tap('More', 'About Jamabaki');
  await phone.sees(
    'Jamabaki is a bookkeeping and invoicing tool, not a bank or lender.',
  );
});
