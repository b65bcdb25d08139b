import {
  addWallet,
  cashIn,
  cashOut,
  countCash,
  transfer,
} from '@dev/driver/cashbook';
import {addParty} from '@dev/driver/parties';
import {expect, test} from '@test/support/journey';

test('cash out with no note gets a message, and the form keeps its amount', async ({
  phone,
}) => {
  await cashOut(phone, {amount: '1,500', note: ' '});
  await phone.sees('Write what the money was for');
  await expect(phone.field('Amount')).toHaveValue('1,500');
});

test("Home's cash out opens only the money that went out", async ({phone}) => {
  await cashIn(phone, {amount: '900', note: 'Commission'});
  await cashOut(phone, {amount: '200', note: 'Tea'});
  await phone.tap('Home', 'Cash out today…');
  await phone.sees('Tea Cash out · Cash −Rs 200');
  await phone.doesNotSee('Commission');
});

test("a transfer shows in its wallet's day, and leaves the total alone", async ({
  phone,
}) => {
  await addWallet(phone, {kind: 'jazzcash', opening: '5000'});
  await transfer(phone, {amount: '3000', from: 'JazzCash', to: 'Cash'});
  await phone.sees('All wallets Rs 5,000 Cash Rs 3,000 JazzCash Rs 2,000');
  await phone.tap('JazzCash Rs…');
  await phone.sees('Transfers −Rs 3,000 Closing Rs 2,000');
});

test('a drawer counted short is put right by a cash out', async ({phone}) => {
  await cashIn(phone, {amount: '900', note: 'Commission'});
  await countCash(phone, '850');
  await phone.sees(
    'Closing Rs 850',
    'Short when counted Cash out · Cash −Rs 50',
  );
});

test('a UPI wallet is not saved with an ID that nobody could pay to', async ({
  phone,
}) => {
  await addWallet(phone, {kind: 'upi', payTo: 'noor store'});
  await phone.sees('Enter a UPI ID like name@bank, with no spaces');
});

test('a transfer written the wrong way round is turned by an edit', async ({
  phone,
}) => {
  await addWallet(phone, {kind: 'bank', opening: '5000'});
  await transfer(phone, {amount: '3000', from: 'Cash', to: 'Bank'});
  await phone.tap('Cash to Bank…', 'Edit', 'Bank', 'Save', 'Back');
  await phone.sees('Cash Rs 3,000 Bank Rs 2,000');
});

test("yesterday's cash in, moved to a customer's account, lowers what they owe", async ({
  phone,
}) => {
  await phone.setDay('2026-12-31');
  await addParty(phone, {name: 'Bilal', opening: '3000', since: '2026-10-17'});
  await phone.sees('Bilal owes you');
  await phone.tap('Back');
  await cashIn(phone, {amount: '900', note: 'Unknown', date: '2026-12-30'});
  await phone.tap('Previous day', 'Unknown…', 'Edit');
  await phone.tap(
    "Move to a party's account",
    'Bilal…',
    'Save',
    'Back',
    'Home',
  );
  await phone.sees('Receivable Rs 2,100');
});
