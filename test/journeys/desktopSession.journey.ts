import {walkInSale} from '@dev/driver/bills';
import {linkComputer, openLinkDesktop} from '@dev/driver/linking';
import {serveBooks} from '@dev/servedBooks';
import {expect, test} from '@test/support/desktopJourney';
import {newNumber} from '@test/support/numbers';
import {workedMonth} from '@test/support/workedMonth';
import {linkDesktop} from '@/api/desktop';

async function linkAsClerk(server, computer, perms) {
  const shop = await workedMonth();
  const served = await serveBooks(server, shop.books, newNumber());
  const phone = newNumber();
  const {data: clerk} = await served.api.post('/members', {phone, perms});
  await server.signIn(phone);
  await computer.link(served.api, clerk.id);
  return {...served, shop, clerk};
}

/** The phone scans a picture of the page, and stays on Link desktop. */
async function linkByScanning(phone, computer) {
  await computer.code();
  await openLinkDesktop(phone);
  await linkComputer(phone, await computer.page.screenshot());
  await computer.sees('Noor General Store', 'Cash in today Rs 0');
}

test('a sale on the phone shows on the page that it linked', async ({
  phone,
  computer,
}) => {
  await linkByScanning(phone, computer);

  await phone.tap('Back', 'Home');
  await walkInSale(phone, '250');
  await computer.sees(
    'Cash in today Rs 250',
    'Walk-in sale Bill A-101 · Cash Rs 250',
  );
});

test('Revoke on the phone takes the books off the page', async ({
  phone,
  computer,
}) => {
  await linkByScanning(phone, computer);
  await phone.tap('Revoke');
  await phone.sees('Revoke this computer?');
  await phone.tap('Revoke');
  await computer.sees(computer.t('desktop.ended_unlinked'));
  await computer.doesNotSee('Noor General Store');
});

test('the QR code renews itself, and the one before it still links', async ({
  server,
  computer,
}) => {
  const {api} = await serveBooks(
    server,
    (await workedMonth()).books,
    newNumber(),
  );
  const first = await computer.code();
  await computer.page.clock.setSystemTime(Date.now() + 61_000);
  await expect.poll(() => computer.code()).not.toBe(first);
  await linkDesktop(api, first);
  await computer.sees('Receivable Rs 2,350');
});

test('a reload keeps the session and the view', async ({computer, show}) => {
  await show(await workedMonth());
  await computer.click('Parties', 'Bilal');
  await computer.page.reload();
  await computer.sees('Bilal owes you Rs 2,350');
});

test('Sign out clears the books and ends the session', async ({
  computer,
  show,
}) => {
  const {api} = await show(await workedMonth());
  await computer.click('Sign out');
  await computer.doesNotSee('Noor General Store');
  await expect
    .poll(async () => (await api.get('/desktop/sessions')).data)
    .toEqual([]);
});

test('a lost connection is said, and what was missed shows when it returns', async ({
  computer,
  show,
}) => {
  const shop = await workedMonth();
  const {push} = await show(shop);
  await computer.page.context().setOffline(true);
  await computer.sees(computer.t('desktop.offline'));
  await shop.got(shop.bilal, 350);
  await push();
  await computer.page.context().setOffline(false);
  await computer.sees('Connected', 'Receivable Rs 2,000');
});

test('a click starts the idle hours again', async ({computer, show}) => {
  const {api} = await show(await workedMonth());
  const expiry = async () =>
    (await api.get('/desktop/sessions')).data[0].expiresAt;
  const before = await expiry();
  await computer.click('Parties');
  await expect.poll(expiry).not.toBe(before);
});

test('twelve idle hours clear the books, even with no connection', async ({
  computer,
  show,
}) => {
  await computer.page.clock.install();
  await show(await workedMonth());
  await computer.page.context().setOffline(true);
  await computer.page.clock.fastForward('12:01:00');
  await computer.sees(computer.t('desktop.ended_idle'));
  await computer.doesNotSee('Noor General Store');
});

test('a clerk who only sells is shown no figure, at any address', async ({
  server,
  computer,
}) => {
  const {shop} = await linkAsClerk(server, computer, {sell: true});
  await computer.sees('Overview Bills Connected');
  await computer.doesNotSee('Rs');
  for (const view of [
    'reports',
    'cashbook',
    'items',
    `parties/${shop.bilal.id}`,
  ]) {
    await computer.page.goto(`${server.url}/#/${view}`);
    await computer.sees("This page isn't open to you");
  }
});

test('taking a permission away takes its entries off the page', async ({
  server,
  computer,
}) => {
  const {api, clerk} = await linkAsClerk(server, computer, {reports: true});
  await computer.sees('Receivable Rs 2,350', 'Electricity');
  await api.patch(`/members/${clerk.id}`, {
    perms: {reports: false, parties: true},
  });
  await computer.sees('Overview Parties Bills Connected', 'Bilal');
  await computer.doesNotSee('Electricity');
});

test("an entry that is edited out of a clerk's sight leaves their page", async ({
  server,
  computer,
}) => {
  const {shop, push} = await linkAsClerk(server, computer, {parties: true});
  const payment = await shop.got(shop.bilal, 777);
  await push();
  await computer.sees('Rs 777');
  await shop.edit(payment, {partyId: null, note: 'Own money'});
  await push();
  await computer.doesNotSee('777');
});

test('an entry that the server lost in a restore leaves the page', async ({
  server,
  computer,
  show,
}) => {
  const shop = await workedMonth();
  const payment = await shop.got(shop.bilal, 350);
  const {owner} = await show(shop);
  await computer.sees('Receivable Rs 2,000');
  await server.parts.db.transaction().execute(async db => {
    await db.deleteFrom('changes').where('recordId', '=', payment.id).execute();
    await db
      .updateTable('shops')
      .set(row => ({revision: row('revision', '-', 1)}))
      .where('id', '=', owner.shop.id)
      .execute();
  });
  await computer.sees('Receivable Rs 2,350');
});
