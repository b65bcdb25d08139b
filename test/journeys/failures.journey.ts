import {addDealing, addParty, openParty} from '@dev/driver/parties';
import {numberOf} from '@dev/driver/sync';
import {test} from '@test/support/journey';

test.beforeEach(async ({phone}) => {
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await addDealing(phone, 'got', '1000');
  await phone.sees('Bilal owes you Rs 2,000');
  await phone.restart();
  await phone.sees('Receivable Rs 2,000');
});

/** A new day has the screen in front read the books again. */
async function failToReadAtMidnight(phone) {
  await phone.set({airplane: true, readsFail: true});
  await phone.setDay('2099-01-01');
  await phone.sees("This didn't open");
  await phone.set({readsFail: false});
}

test('after a screen throws, Try again brings it back with the books untouched', async ({
  phone,
}) => {
  await phone.set({namesGarbled: true});
  await phone.tap('Parties');
  await phone.sees('Something went wrong', 'Your books are safe.');
  await phone.set({namesGarbled: false});
  await phone.tap('Try again', 'Bilal…');
  await phone.sees('Bilal owes you Rs 2,000', 'Rs 1,000 Owes 2,000');
});

test('after a read fails, Retry shows the list', async ({phone}) => {
  await phone.set({airplane: true, readsFail: true});
  await phone.tap('Parties');
  await phone.sees("This didn't open");
  await phone.set({readsFail: false});
  await phone.tap('Retry');
  await phone.sees('Rs 2,000 owes you');
});

test('a read that fails at midnight leaves the app open', async ({phone}) => {
  await failToReadAtMidnight(phone);
  await phone.tap('Parties');
  await phone.sees('Rs 2,000 owes you');
});

test('a screen that fails to read again hides its old balance', async ({
  phone,
}) => {
  await openParty(phone, 'Bilal');
  await phone.sees('Bilal owes you Rs 2,000');
  await failToReadAtMidnight(phone);
  await phone.doesNotSee('Rs 2,000');
});

test('a form keeps what was typed through a failed read', async ({phone}) => {
  await openParty(phone, 'Bilal');
  await phone.tap('More actions', 'Edit');
  await phone.type('Name', 'Bilal Butt');
  await failToReadAtMidnight(phone);
  await phone.tap('Retry', 'Save');
  await phone.sees('Bilal Butt owes you');
});

test('a sheet keeps what was typed through a failed read', async ({phone}) => {
  await openParty(phone, 'Bilal');
  await phone.tap('You got');
  await phone.type('Amount', '450');
  await failToReadAtMidnight(phone);
  await phone.tap('Retry', 'Save');
  await phone.sees('Bilal owes you Rs 1,550');
});

test("an edit keeps what was typed when the party it moves to can't be read", async ({
  phone,
}) => {
  await addParty(phone, {name: 'Nasreen', opening: '500'});
  await phone.sees('Nasreen owes you');
  await phone.tap('Back', 'Bilal…', 'You got Cash…', 'Edit');
  await phone.type('Amount', '450');
  await phone.tap('Move to another party');
  await phone.sees('Nasreen');
  await phone.set({airplane: true, readsFail: true});
  await phone.tap('Nasreen…');
  await phone.sees("This didn't open");
  await phone.set({readsFail: false});
  await phone.tap('Retry');
  await phone.sees('Nasreen will owe you Rs 50');
});

test('after a read fails at the start, Try again opens the app', async ({
  phone,
}) => {
  await phone.set({readsFail: true});
  await phone.restart();
  await phone.sees('Something went wrong');
  await phone.set({readsFail: false});
  await phone.tap('Try again');
  await phone.sees('Receivable Rs 2,000');
});

test('after a read fails on signing in, Try again opens the books', async ({
  phone,
}) => {
  const number = await numberOf(phone);
  await phone.tap('More', 'Sign out…', 'Sign out');
  await phone.set({readsFail: true});
  await phone.signIn(number);
  await phone.sees('Something went wrong');
  await phone.set({readsFail: false});
  await phone.tap('Try again');
  await phone.sees('Receivable Rs 2,000');
});
