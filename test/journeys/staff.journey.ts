import {walkInSale} from '@dev/driver/bills';
import {inviteClerk, openStaff, setPermissions} from '@dev/driver/staff';
import {test} from '@test/support/clerkAtWork';
import {expect} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';

async function ownerOnStaff(newPhone, owner) {
  const phone = await newPhone();
  await phone.signIn(owner.phone);
  await openStaff(phone);
  return phone;
}

test('an invited number is told whose shop it has joined', async ({
  phone,
  newPhone,
}) => {
  const number = newNumber();
  await openStaff(phone);
  await inviteClerk(phone, {phone: number, may: ['sell']});
  const clerk = await newPhone();
  await clerk.signIn(number);
  await clerk.sees('You have joined Noor General Store.');
});

test('an invitation that lost its signal keeps what was typed', async ({
  phone,
}) => {
  await openStaff(phone);
  await phone.tap('Invite staff');
  await phone.type('Phone number', newNumber());
  await phone.set({airplane: true});
  await phone.tap('Invite');
  await phone.sees("Can't connect, try again");
  await phone.set({airplane: false});
  await phone.tap('Invite');
  await phone.sees('Not signed in yet');
});

test('Staff waits for a signal, and opens by itself when it is back', async ({
  phone,
}) => {
  await phone.set({airplane: true});
  await openStaff(phone);
  await phone.sees('This needs a signal');
  await phone.set({airplane: false});
  await phone.sees('You run the shop alone');
});

test('the owner is told when a clerk last synced before taking a permission away', async ({
  clerkWith,
  newPhone,
}) => {
  const {clerk, owner} = await clerkWith({sell: true});
  const phone = await ownerOnStaff(newPhone, owner);
  await phone.tap('Hamza…');
  await setPermissions(phone, ['stock']);
  await phone.tap('Save');
  await phone.sees('They lose: Sales. Last synced: Today');
  await phone.tap('Take it away');
  await clerk.sees('Purchase');
});

test("a removed clerk's phone loses the book", async ({
  clerkWith,
  newPhone,
}) => {
  const {clerk, owner} = await clerkWith({sell: true});
  const phone = await ownerOnStaff(newPhone, owner);
  await phone.tap('Hamza…', 'Remove from shop');
  await phone.sees('Their entries stay in it. Last synced: Today');
  await phone.tap('Remove');
  await phone.sees('You run the shop alone');
  await clerk.sees('You no longer work in this shop');
});

test('the owner signs a lost phone out', async ({clerkWith, newPhone}) => {
  const {clerk, owner} = await clerkWith({sell: true});
  await owner.delete('/auth/session');
  const phone = await ownerOnStaff(newPhone, owner);
  await phone.tap('Signed-in phones…', 'Sign out');
  await phone.sees('Sign that phone out?');
  await phone.tap('Sign out');
  await clerk.sees('Send code');
});

test('a clerk leaves a shop that they did not mean to join', async ({
  clerkWith,
}) => {
  const {clerk, owner} = await clerkWith({sell: true});
  await clerk.tap('Leave this shop', 'Leave');
  await clerk.sees('You no longer work in this shop');
  expect((await owner.get('/members')).body).toHaveLength(1);
});

test('a clerk is warned of an unsent sale before leaving', async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({sell: true});
  await clerk.set({airplane: true});
  await walkInSale(clerk, '90');
  await clerk.sees('Offline – 1 change waiting');
  await clerk.tap('I work here', 'More', 'Leave this shop');
  await clerk.sees("1 change of yours hasn't reached the shop.");
});
