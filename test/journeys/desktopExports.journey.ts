import {expect, test} from '@test/support/desktopJourney';
import {pdfPages} from '@test/support/pdf';
import {openShop} from '@test/support/shop';
import {workedMonth} from '@test/support/workedMonth';

/** Prints the document that the preview shows, and reads each page. */
async function printed({page}) {
  const paper = page.frameLocator('iframe');
  await paper.locator('.page').first().waitFor();
  const printer = await page.context().browser().newPage();
  await printer.setContent(await page.frames()[1].content());
  return pdfPages(
    await printer.pdf({preferCSSPageSize: true}).finally(() => printer.close()),
  );
}

test("a statement prints under the shop's letterhead", async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Parties', 'Bilal', 'Statement PDF');
  expect(await printed(computer)).toContainEqual(
    expect.stringContaining('You owe Noor General Store Rs 2,350'),
  );
});

test('a short report prints on one sheet, whatever paper the browser starts on', async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Reports', 'Stock valuation', 'Export PDF');
  expect(await printed(computer)).toEqual([
    expect.stringContaining('Stock value Rs 12,078.44'),
  ]);
});

test('a paged list is exported whole', async ({computer, show}) => {
  const shop = await openShop();
  for (let at = 100; at < 160; at++) await shop.addParty(`Party ${at}`);
  await show(shop);
  await computer.click('Parties', 'Next');
  await computer.sees('Party 159', '51 to 60 of 60');
  expect((await computer.exportCsv()).match(/Party \d+/g)).toHaveLength(60);
});

test('a spreadsheet reads any name in a CSV as it was typed', async ({
  computer,
  show,
}) => {
  const shop = await openShop();
  for (const name of ['=1+1', '+Ali', '-Ali', '@Ali', 'بلال, "چھوٹا"'])
    await shop.gave(await shop.addParty(name), 1250.5);
  await show(shop);
  await computer.click('Parties');
  expect((await computer.exportCsv()).split('\r\n')).toEqual([
    '\uFEFF"Name","Phone number","Type","Past due","They owe you","You owe them"',
    ...["'+Ali", "'-Ali", "'=1+1", "'@Ali", 'بلال, ""چھوٹا""'].map(name =>
      expect.stringContaining(`"${name}","","Customer",`),
    ),
    '',
  ]);
});

test('a negative amount in a CSV stays a number', async ({computer, show}) => {
  const shop = await openShop();
  await shop.cashOut('Rent', 15_000);
  await show(shop);
  await computer.click('Reports');
  await computer.pickDay('from', '2026-12-01');
  expect(await computer.exportCsv()).toContain('"Other money out",-15000\r\n');
});

test("a void bill adds nothing to a CSV's columns", async ({
  computer,
  show,
}) => {
  await show(await workedMonth());
  await computer.click('Bills');
  expect(await computer.exportCsv()).toMatch(
    /"2026-12-18","Bilal","Bill A-\d+ · Void","","",""/,
  );
});

test('a name is never markup', async ({computer, show}) => {
  const name = '<b>Ali</b> & <i>Sons</i>';
  const shop = await openShop();
  await shop.gave(await shop.addParty(name), 100);
  await show(shop);
  await computer.click('Parties', name, 'Statement PDF');
  await computer.sees(`${name} owes you`);
  expect(await printed(computer)).toContainEqual(expect.stringContaining(name));
});
