import {addDealing, addParty} from '@dev/driver/parties';
import {expect, test} from '@test/support/journey';

test('an amount typed in Bengali digits is read', async ({phone}) => {
  await addParty(phone, {name: 'Bilal'});
  await addDealing(phone, 'gave', '২৫০');
  await phone.sees('Bilal owes you Rs 250');
});

test('typing into an amount replaces what it held', async ({phone}) => {
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await phone.tap('You got', 'All 3,000');
  await phone.field('Private note').focus();
  await phone.field('Amount').focus();
  // react-native-web selects on a timer and, unlike a phone, even if a key has come first.
  await phone.page.waitForFunction(() => String(getSelection()) === '3000');
  await phone.page.keyboard.type('250');
  await expect(phone.field('Amount')).toHaveValue('250');
});

test('an ambiguous amount gets a message that names the comma', async ({
  phone,
}) => {
  await addParty(phone, {name: 'Bilal'});
  await addDealing(phone, 'gave', '12,50');
  await phone.sees('The comma is unclear.');
});

test('Save tapped twice makes one entry', async ({phone}) => {
  await addParty(phone, {name: 'Bilal'});
  await phone.tap('You gave');
  await phone.type('Amount', '350');
  await phone
    .control('Save')
    .evaluate(button => [button.click(), button.click()]);
  await phone.sees('Bilal owes you');
  await phone.restart();
  await phone.sees('Receivable Rs 350');
});

test('a save that fails says so and keeps the form', async ({phone}) => {
  await addParty(phone, {name: 'Bilal'});
  await phone.sees('Nothing due');
  await phone.set({diskFull: true});
  await addDealing(phone, 'gave', '350');
  await phone.sees("The phone's storage is full, so nothing was saved.");
  await expect(phone.field('Amount')).toHaveValue('350');
});

test('a discount lets the remainder go and moves no cash', async ({phone}) => {
  await addParty(phone, {name: 'Bilal', opening: '35'});
  await phone.tap('You got', 'All 35', 'Discount', 'Save');
  await phone.sees('Nothing due');
  await phone.tap('Back', 'Home');
  await phone.sees('Cash in today Rs 0');
});
