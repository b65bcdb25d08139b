import {searchItem, startBill, voidEntry, writeBill} from '@dev/driver/bills';
import {openItem} from '@dev/driver/items';
import {addDealing, openParty} from '@dev/driver/parties';
import {test} from '@test/support/clerkAtWork';
import {expect} from '@test/support/journey';
import {clientOf} from '@test/support/server';

/** Home's actions and figures, the tabs, and the owner's rows of More. */
const GUARDED = [
  'New sale',
  'Walk-in sale',
  'Purchase',
  'Voice entry',
  'Scan bill',
  'Receivable',
  'Rs 5,000',
  'Parties',
  'Items',
  'Cashbook',
  'Reports',
  'Staff',
  'Shop details',
];

const OPENED_BY = {
  sell: ['New sale', 'Walk-in sale', 'Scan bill'],
  collect: ['Voice entry', 'Scan bill', 'Parties'],
  parties: ['Parties'],
  stock: ['Purchase', 'Scan bill', 'Items'],
  reports: ['Receivable', 'Rs 5,000', 'Cashbook', 'Reports'],
  editDelete: [],
};

for (const [permission, opened] of Object.entries(OPENED_BY))
  test(`a clerk with only "${permission}" is offered only what it allows`, async ({
    clerkWith,
  }) => {
    const {clerk} = await clerkWith({[permission]: true});
    const home = await clerk.words();
    await clerk.tap('More');
    await clerk.sees('Link desktop');
    const words = home + (await clerk.words());
    expect(GUARDED.filter(text => words.includes(` ${text} `))).toEqual(opened);
  });

test('acceptance 10: a clerk without "reports" has no Reports tab, and the API refuses them the reports', async ({
  clerkWith,
  server,
}) => {
  const {clerk, member} = await clerkWith({
    sell: true,
    collect: true,
    stock: true,
    editDelete: true,
  });
  await expect(clerk.page.getByRole('tab')).toHaveText([
    'Home',
    'Parties',
    'Items',
    'More',
  ]);

  const api = clientOf(server.url, await server.signIn(member.phone));
  for (const report of ['balances', 'ageing', 'stock', 'cash-flow'])
    expect((await api.get(`/reports/${report}`)).status).toBe(403);
});

test("a clerk who only sells is not shown a customer's balance", async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({sell: true});
  await writeBill(clerk, 'sale', {party: 'Bilal', amount: '200'});
  await clerk.tap('Back');
  await startBill(clerk, 'sale', {party: 'Bilal', amount: '50'});
  expect(await clerk.words()).not.toMatch(/owes you|will owe|Rs 250|1,030/);
});

test('a clerk who only sells is shown prices but not stock', async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({sell: true});
  await clerk.tap('New sale');
  await searchItem(clerk, 'Sug');
  await expect(clerk.control('Sugar…')).toContainText('165');
  await expect(clerk.control('Sugar…')).not.toContainText(/\d\skg/);
});

test("a payment that a clerk collects reaches the owner's book", async ({
  clerkWith,
}) => {
  const {clerk, owner} = await clerkWith({collect: true});
  await openParty(clerk, 'Bilal');
  await addDealing(clerk, 'got', '30');
  await expect
    .poll(async () => (await owner.get('/reports/balances')).body.receivable)
    .toBe(1000_00);
});

test('a clerk with "parties" sees the whole balance but takes no money', async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({parties: true});
  await openParty(clerk, 'Bilal');
  await clerk.sees('Bilal owes you Rs 1,030');
  await expect(clerk.control('You got')).toBeHidden();
});

test('a clerk with "stock" sees the whole stock and its cost', async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({stock: true});
  await openItem(clerk, 'Sugar');
  await clerk.sees('38 kg', 'Rs 145');
});

test('a clerk without "editDelete" cannot void even their own sale', async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({sell: true});
  await writeBill(clerk, 'sale', {party: 'Bilal', amount: '200'});
  await expect(clerk.control('Void').or(clerk.control('Edit'))).toBeHidden();
});

test('a clerk with "editDelete" voids a kind that they may write', async ({
  clerkWith,
}) => {
  const {clerk} = await clerkWith({
    sell: true,
    parties: true,
    editDelete: true,
  });
  await openParty(clerk, 'Bilal');
  await clerk.tap('Bill A-1…');
  await voidEntry(clerk);
  await clerk.tap('Back');
  await clerk.sees('Bilal owes you Rs 700');
});

test("a permission that is taken away goes from the clerk's open app", async ({
  clerkWith,
}) => {
  const {clerk, member, owner} = await clerkWith({reports: true});
  await clerk.sees('Receivable Rs 1,030');
  await owner.patch(`/members/${member.id}`, {perms: {sell: true}});
  await clerk.sees('New sale');
  expect(await clerk.words()).not.toMatch(/Receivable|Reports|Bilal/);
});
