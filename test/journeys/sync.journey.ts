import {addDealing, addParty, openParty} from '@dev/driver/parties';
import {addClerk} from '@dev/driver/staff';
import {
  apiOf,
  cutRestoreAfter,
  editLatestGave,
  numberOf,
} from '@dev/driver/sync';
import {SELL_ONLY} from '@domain/members';
import {expect, test} from '@test/support/journey';
import {logoPng} from '@test/support/logoPng';
import {newNumber} from '@test/support/numbers';
import {endSession} from '@/api/account';
import {changeMember, removeMember} from '@/api/staff';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

async function totalsOnServer(phone) {
  const {data} = await (await apiOf(phone)).get('/sync/pull?since=0');
  return data.changes
    .filter(change => change.table === 'entries')
    .map(change => change.record.total / 100);
}

async function addBilal(phone) {
  await addParty(phone, {name: 'Bilal'});
  await phone.sees('Nothing due');
}

/** It ends on Home, with everything backed up. */
async function giveBilal(phone, amount) {
  await addBilal(phone);
  await addDealing(phone, 'gave', amount);
  await phone.tap('Back', 'Home');
  await phone.sees('Backed up');
}

/** A clerk who may collect, on Bilal's screen, in airplane mode, having given him Rs 120 of goods. */
async function offlineClerk(owner, newPhone) {
  await giveBilal(owner, '350');
  const member = await addClerk(owner, {
    phone: newNumber(),
    name: 'Hamza',
    may: ['sell', 'collect', 'parties'],
  });
  const clerk = await newPhone();
  await clerk.signIn(member.phone);
  await openParty(clerk, 'Bilal');
  await clerk.set({airplane: true});
  await addDealing(clerk, 'gave', '120');
  await clerk.sees('Offline – 1 change waiting');
  return {clerk, member};
}

test('acceptance 9: three entries made in airplane mode wait, and reach the server on reconnecting', async ({
  phone,
}) => {
  await addBilal(phone);
  await phone.tap('Back', 'More');
  await phone.sees('Backed up just now');
  await phone.set({airplane: true});
  await openParty(phone, 'Bilal');
  for (const amount of ['100', '200', '300'])
    await addDealing(phone, 'gave', amount);
  await phone.sees('Offline – 3 changes waiting');
  expect(await totalsOnServer(phone)).toEqual([]);

  await phone.set({airplane: false});
  await phone.doesNotSee('Offline');
  await phone.tap('Back', 'More');
  await phone.sees('Backed up just now');
  expect(await totalsOnServer(phone)).toEqual([100, 200, 300]);
});

test('a second phone restores the figures, the history and the logo', async ({
  phone,
  newPhone,
}) => {
  await phone.tap('More', 'Shop details', 'Add a logo');
  await phone.pickPhoto('Choose from gallery', logoPng(400, 100));
  await phone.sees('Change logo');
  await phone.tap('Save');
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await addDealing(phone, 'gave', '350');
  await editLatestGave(phone, '450');
  await phone.tap('Back', 'Home');
  await phone.sees('Receivable Rs 3,450', 'Backed up');

  const second = await newPhone();
  await second.signIn(await numberOf(phone));
  await second.sees('Receivable Rs 3,450');
  await second.tap('More');
  await expect(second.front.getByRole('img', {name: 'Logo'})).toBeAttached();
  await openParty(second, 'Bilal');
  await second.tap('You gave Goods…');
  await second.sees('Edited by the owner', 'was Rs 350, now Rs 450');
});

test('a restore that is cut off shows no balance, and carries on after a restart', async ({
  phone,
  newPhone,
}) => {
  await giveBilal(phone, '350');
  const second = await newPhone();
  await cutRestoreAfter(second, 2);
  await second.signIn(await numberOf(phone));
  await second.sees('Bringing in your books 50%', 'Waiting for a signal');
  await second.doesNotSee('Receivable');

  await second.page.unrouteAll();
  await second.restart();
  await second.sees('Receivable Rs 350');
});

test('an entry changed on two phones has a notice in the timeline, which opens both versions', async ({
  phone,
  newPhone,
}) => {
  await giveBilal(phone, '350');
  const second = await newPhone();
  await second.signIn(await numberOf(phone));
  await openParty(second, 'Bilal');
  await second.set({airplane: true});
  await editLatestGave(second, '400');
  await openParty(phone, 'Bilal');
  await editLatestGave(phone, '500');
  await second.set({airplane: false});

  await second.tap('Changed on two phones');
  await second.sees('In the book', 'Rs 500', 'Set aside', 'Rs 400');
  await second.tap('Use this one instead');
  await phone.sees('Bilal owes you Rs 400', 'Changed on two phones');
});

test('an entry dated by a clock a year fast waits in the list until its date is edited', async ({
  phone,
}) => {
  await addBilal(phone);
  await phone.set({clockOffset: YEAR});
  await phone.restart();
  await openParty(phone, 'Bilal');
  await addDealing(phone, 'gave', '350');
  await phone.sees("This phone's date is wrong.", '1 change needs a look');

  await phone.set({clockOffset: 0});
  await phone.restart();
  await phone.tap('1 change needs a look');
  await phone.sees('Rs 350 Its date is in the future.');
  await phone.tap('Edit');
  await phone.pickDay('Date', '2026-01-05');
  await phone.tap('Save');
  await phone.sees('Backed up just now');
  expect(await totalsOnServer(phone)).toEqual([350]);
});

test('a change refused for a permission goes through on Retry once the owner allows it', async ({
  phone,
  newPhone,
}) => {
  const {clerk, member} = await offlineClerk(phone, newPhone);
  await changeMember(await apiOf(phone), member.id, {
    ...member,
    perms: SELL_ONLY,
  });
  await clerk.set({airplane: false});
  await clerk.sees('New sale');
  await clerk.tap('1 change needs a look');
  await clerk.sees("Rs 120 The owner hasn't allowed you to do this");

  await changeMember(await apiOf(phone), member.id, member);
  await clerk.restart();
  await clerk.sees('Parties');
  await clerk.tap('1 change needs a look', 'Retry');
  await phone.sees('Receivable Rs 470');
});

test("a removed clerk's phone keeps only their unsent changes, to share as text", async ({
  phone,
  newPhone,
}) => {
  const {clerk, member} = await offlineClerk(phone, newPhone);
  await removeMember(await apiOf(phone), member.id);
  await clerk.set({airplane: false});
  await clerk.sees('Its books have been taken off this phone.');
  await clerk.restart();
  await clerk.tap('Share as text');
  expect((await clerk.happenings())[0].text).toMatch(/Bilal.*You gave.*120/);
  await clerk.tap('Done', 'Delete');
  await clerk.sees('Send code');
});

test('a phone that the server signs out keeps its unsent change, and sends it after signing in again', async ({
  phone,
}) => {
  await giveBilal(phone, '350');
  const number = await numberOf(phone);
  await phone.set({airplane: true});
  await openParty(phone, 'Bilal');
  await addDealing(phone, 'gave', '120');
  await phone.sees('Offline – 1 change waiting');
  await endSession(await apiOf(phone));
  await phone.set({airplane: false});
  await phone.sees('1 change on this phone is not backed up.');

  await phone.signIn(number);
  await phone.sees('Receivable Rs 470', 'Backed up');
  expect(await totalsOnServer(phone)).toEqual([350, 120]);
});

test('signing out warns of changes that are not backed up', async ({phone}) => {
  await phone.sees('Backed up');
  await phone.set({airplane: true});
  await addBilal(phone);
  await phone.tap('Back', 'More', 'Sign out…');
  await phone.sees('1 change is not backed up yet.');
});

test('a statement says when the phone last synced, if that was over an hour ago and the shop has other phones', async ({
  phone,
  newPhone,
}) => {
  const {clerk} = await offlineClerk(phone, newPhone);
  await clerk.set({clockOffset: 3 * HOUR});
  await clerk.tap('Statement PDF');
  await clerk.sees('Last synced 3 hours ago.');
});
