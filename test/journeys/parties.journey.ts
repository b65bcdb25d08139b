import {addParty} from '@dev/driver/parties';
import {serveBooks} from '@dev/servedBooks';
import {expect, test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';
import {openShop, rs} from '@test/support/shop';

async function addAndReturn(phone, party) {
  await addParty(phone, party);
  await phone.sees('You gave');
  await phone.tap('Back');
}

test('a party with no name gets a message, and the form keeps what was typed', async ({
  phone,
}) => {
  await addParty(phone, {name: ' ', phone: '0301 2345678'});
  await phone.sees('Enter a name');
  await expect(phone.field('Phone number')).toHaveValue('0301 2345678');
});

test("a supplier's opening balance is owed by the shop", async ({phone}) => {
  await addParty(phone, {
    name: 'Madina Traders',
    type: 'supplier',
    opening: '10,000',
  });
  await phone.sees('You owe Madina Traders Rs 10,000');
});

test('a contact saved with a 0 after the country code is called without it', async ({
  phone,
}) => {
  await phone.tap(
    'Parties',
    'Add customer',
    'Contacts',
    'Asif Electrician…',
    'Save',
    'Call',
  );
  await expect
    .poll(() => phone.happenings())
    .toEqual([{what: 'Dialled +923012345678'}]);
});

test('with contacts refused, the number can be typed', async ({phone}) => {
  await phone.set({contactsRefused: true});
  await phone.tap('Parties', 'Add customer', 'Contacts', 'Type the number');
  await expect(phone.field('Phone number')).toBeEditable();
});

test('two parties of one name are told apart by their numbers', async ({
  phone,
}) => {
  await addAndReturn(phone, {name: 'Ali', phone: '0301 2345678'});
  await addParty(phone, {name: 'ali', phone: '0333 4455667'});
  await phone.tap('Save anyway');
  await phone.sees('You gave');
  await phone.tap('Back');
  await phone.sees('Ali +92 301 2345678', 'ali +92 333 4455667');
});

test('a repeated number gets a warning that shows who has it', async ({
  phone,
}) => {
  await addAndReturn(phone, {name: 'Ali', phone: '0301 2345678'});
  await addParty(phone, {name: 'Bilal', phone: '+92 301 2345678'});
  await phone.sees('Someone in your book has this number. Ali');
});

test('Save and add another gives an empty form', async ({phone}) => {
  await phone.tap('Parties', 'Add customer');
  await phone.type('Name', 'Ali');
  await phone.tap('Save and add another');
  await phone.sees('Ali is in your book');
  await expect(phone.field('Name')).toHaveValue('');
});

test('leaving a half-typed form asks first', async ({phone}) => {
  await phone.tap('Parties', 'Add customer');
  await phone.type('Name', 'Ali');
  await phone.tap('Back', 'Keep editing');
  await expect(phone.field('Name')).toHaveValue('Ali');
});

test('Receivable on Home opens those who owe the shop', async ({phone}) => {
  await addAndReturn(phone, {name: 'Bilal', opening: '3000'});
  await addAndReturn(phone, {
    name: 'Madina Traders',
    type: 'supplier',
    opening: '500',
  });
  await phone.tap('Home', 'Receivable…');
  await phone.sees('Bilal');
  await phone.doesNotSee('Madina Traders Supplier');
});

test('a party who owes something cannot be deleted', async ({phone}) => {
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await phone.tap('More actions');
  await phone.sees('A party can be deleted once nothing is due.');
  await expect(phone.control('Delete')).toBeHidden();
});

test('a party with nothing due can be deleted', async ({phone}) => {
  await addParty(phone, {name: 'Bilal'});
  await phone.tap('More actions', 'Delete');
  await phone.sees('Delete Bilal?');
  await phone.tap('Delete');
  await phone.sees('Add your first customer');
});

test('a timeline of several pages scrolls back to its opening balance', async ({
  server,
  newPhone,
}) => {
  const shop = await openShop();
  const bilal = await shop.addParty('Bilal', {
    openingBalance: rs(700),
    openingDate: '2026-12-01',
  });
  for (let count = 0; count < 110; count++) await shop.gave(bilal, 10);
  const number = newNumber();
  await serveBooks(server, shop.books, number);
  const phone = await newPhone();
  await phone.signIn(number);
  await phone.tap('Parties', 'Bilal…');
  await phone.sees('Rs 10 Owes 1,800');

  await phone.page.mouse.move(180, 450);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    expect(await phone.words()).toContain('Rs 700 Owes 700');
  }).toPass();
});
