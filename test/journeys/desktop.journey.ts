import axe from 'axe-core';

import {tourDesktop} from '@dev/screenshots/desktopTour';
import {expect, test} from '@test/support/desktopJourney';
import {logoPng} from '@test/support/logoPng';
import {openShop} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';
import {save} from '@/data/save';

async function upload(api) {
  const form = new FormData();
  form.append(
    'file',
    new Blob([logoPng(40, 30)], {type: 'image/png'}),
    'photo.png',
  );
  return (await api.post('/files', form)).data.storagePath;
}

test("the page gives the worked month's figures, for both days", async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Reports');
  await computer.pickDay('from', '2026-12-01');
  await computer.pickDay('to', '2026-12-31');
  await computer.sees(
    'Money in Rs 9,823 Money out Rs 28,940',
    'Cash 20,000 4,823 22,740 3,000 5,083',
    'JazzCash 5,000 5,000 6,200 −3,000 800',
  );
  await computer.click('Stock valuation');
  await computer.sees(
    'Rs 12,078.44',
    'Sugar 60 kg 147.41 8,844.44 Ghee 6 tin 539 3,234',
  );
  await computer.click('Receivables and payables');
  await computer.sees(
    'Receivable Rs 2,350 Payable Rs 18,715',
    'Nasreen Customer · advance 2,775',
  );
  await computer.click('Credit ageing');
  await computer.sees(
    'Bilal 1,350 – 1,000 – 1,000 2,350',
    'Madina Traders 11,600 4,340 – – 4,340 15,940',
  );
  await computer.pickDay('to', '2026-12-15');
  await computer.sees(
    'Bilal 1,350 3,000 – – 3,000 4,350',
    'Madina Traders 21,600 – – – – 21,600',
  );
});

test('a row of the cash flow opens the entries behind it', async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Reports');
  await computer.pickDay('from', '2026-12-01');
  await computer.click('Other money out');
  await computer.sees('Electricity', 'Rent', 'Total – 21,200');
});

test("a party's timeline runs from the opening balance, past a void bill", async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Parties', 'Bilal');
  await computer.sees(
    'You got · Cash 2,000 −2,000 owes you · 2,350',
    'Void 1,150 –',
    'Opening balance 3,000 3,000 owes you · 3,000',
  );
});

test('a bill is found by its party and an item on it', async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Bills');
  await computer.search('nasreen GHEE');
  await expect(computer.page.locator('tbody tr')).toHaveText([
    /Nasreen.*2,225/,
  ]);
});

test('low stock includes what is below zero', async ({computer, show}) => {
  const shop = await openShop();
  await shop.addItem('Sugar', 20, 140);
  await shop.sell([[await shop.addItem('Ghee'), 1, 575]]);
  await show(shop);
  await computer.click('Items', 'Low stock');
  await expect(computer.page.locator('tbody tr')).toHaveText([/Ghee/]);
});

test("the shop's logo shows", async ({computer, show}) => {
  const shop = await openShop();
  const {api, owner, push} = await show(shop);
  shop.setClock(new Date().toISOString());
  await save(shop.books, 'shops', {...owner.shop, logoUrl: await upload(api)});
  await push();
  await expect(
    computer.page.getByRole('img', {name: "The shop's logo"}),
  ).toHaveJSProperty('naturalWidth', 40);
});

test("a bill's photo shows", async ({computer, show}) => {
  const shop = await openShop();
  const bill = await shop.sell([['Tea', 1, 100]]);
  const {api, push} = await show(shop);
  await save(shop.books, 'attachments', {
    id: shop.books.newId(),
    entryId: bill.id,
    storagePath: await upload(api),
    kind: 'voucher',
    takenAt: bill.createdAt,
  });
  await push();
  await computer.click('Walk-in sale');
  await expect(
    computer.page.getByRole('img', {name: 'Voucher'}),
  ).toHaveJSProperty('naturalWidth', 40);
});

test('dates that run backwards get a message and no figures', async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Reports');
  await computer.pickDay('to', '2020-01-01');
  await computer.sees("The last day can't be before the first");
  await computer.doesNotSee('Rs');
});

test('a party can be found and opened with the keyboard alone', async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  const {keyboard} = computer.page;
  async function pressUntil(key, control) {
    for (
      let presses = 0;
      presses < 30 && !(await control.evaluate(own => own.matches(':focus')));
      presses++
    )
      await keyboard.press(key);
  }
  await pressUntil(
    'Shift+Tab',
    computer.page.getByRole('link', {name: 'Parties'}),
  );
  await keyboard.press('Enter');
  await pressUntil('Tab', computer.page.getByRole('searchbox'));
  await keyboard.type('nasreen');
  await computer.doesNotSee('Bilal');
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await computer.sees('Advance from Nasreen Rs 2,775');
});

for (const language of ['en', 'ur']) {
  test(`axe finds nothing wrong with any view (${language})`, async ({
    browser,
  }) => {
    const faults = [];
    await tourDesktop(browser, language, async (view, page) => {
      await page.evaluate(axe.source);
      const {violations} = await page.evaluate(
        `axe.run({iframes: false, resultTypes: ['violations']})`,
      );
      faults.push(
        ...violations.map(({id, nodes}) => `${view}: ${id}: ${nodes[0].html}`),
      );
    });
    expect(faults).toEqual([]);
  });
}
