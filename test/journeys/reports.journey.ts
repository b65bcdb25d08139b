import {voidEntry, writeBill} from '@dev/driver/bills';
import {addParty} from '@dev/driver/parties';
import {serveBooks} from '@dev/servedBooks';
import {expect, test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';
import {sharedPdf} from '@test/support/pdf';
import {DECEMBER} from '@test/support/reports';
import {workedMonth} from '@test/support/workedMonth';

/** A phone that has restored the worked month, on the Reports tab on its last day. */
async function onNewYearsEve(server, newPhone) {
  const number = newNumber();
  await serveBooks(server, (await workedMonth()).books, number);
  const phone = await newPhone();
  await phone.page.setViewportSize({width: 360, height: 1400});
  await phone.setDay(DECEMBER.to);
  await phone.signIn(number);
  await phone.tap('Reports');
  return phone;
}

test("the phone and its PDFs give the worked month's figures, for both days", async ({
  server,
  newPhone,
}) => {
  const phone = await onNewYearsEve(server, newPhone);
  let exported = 0;
  async function check(report, {screen, paper}) {
    await phone.tap(`${report}…`);
    await phone.sees(...screen);
    await phone.tap('Export PDF');
    const {text} = await sharedPdf(phone, ++exported);
    for (const words of ['Noor General Store Shop 14, Main Bazaar', ...paper])
      expect(text).toContain(words);
    await phone.tap('Back');
  }

  await check('Cash flow', {
    screen: [
      'Money in Rs 9,823 Money out Rs 28,940',
      'Cash Rs 5,083',
      'JazzCash Rs 800',
    ],
    paper: ['Total 25,000 9,823 28,940 – 5,883'],
  });
  await check('Stock valuation', {
    screen: ['Rs 12,078.44', 'Sugar 60 kg · Avg. cost Rs 147.41 Rs 8,844.44'],
    paper: ['Sugar 60 kg 147.41 8,844.44 Ghee 6 tin 539 3,234 Total 12,078.44'],
  });
  await check('Receivables and payables', {
    screen: [
      'Receivable Rs 2,350 Payable Rs 18,715',
      'Nasreen Customer · advance Rs 2,775',
    ],
    paper: ['Receivable Rs 2,350 Payable Rs 18,715'],
  });
  await check('Credit ageing', {
    screen: [
      'Bilal Rs 1,000 past due Rs 2,350 Total 0–30 days 1,350 61–90 days 1,000',
    ],
    paper: [
      'Bilal 1,350 – 1,000 – 1,000 2,350',
      'Madina Traders 11,600 4,340 – – 4,340 15,940',
    ],
  });
  await phone.tap('Choose dates');
  await phone.pickDay('To', '2026-12-15');
  await check('Credit ageing', {
    screen: [
      'Bilal Rs 3,000 past due Rs 4,350 Total 0–30 days 1,350 31–60 days 3,000',
      'Madina Traders Rs 21,600 Total 0–30 days 21,600',
    ],
    paper: [
      'Bilal 1,350 3,000 – – 3,000 4,350',
      'Madina Traders 21,600 – – – – 21,600',
    ],
  });
});

test('an entry that is voided from behind a row leaves the report', async ({
  server,
  newPhone,
}) => {
  const phone = await onNewYearsEve(server, newPhone);
  await phone.tap('Cash flow…', 'Other money out…', 'Rent…');
  await phone.sees('History');
  await voidEntry(phone);
  await phone.tap('Back', 'Close');
  await phone.sees('Other money out −Rs 6,200');
  await phone.tap('Back');
  await phone.sees('Money out Rs 13,940');
});

test('acceptance 12: in the ageing report, a sale unpaid for 45 days is in the 31–60 bucket, and past due', async ({
  phone,
}) => {
  await phone.setDay('2026-12-31');
  await addParty(phone, {name: 'Asma'});
  await phone.sees('Nothing due');
  await phone.tap('Back');
  await writeBill(phone, 'sale', {
    party: 'Asma',
    amount: '1000',
    date: '2026-11-16',
  });
  await phone.tap('Back', 'Reports', 'Credit ageing…');
  await phone.sees('Asma Rs 1,000 past due Rs 1,000 Total 31–60 days 1,000');
});

test("Share statement in the ageing report goes to the party's chat", async ({
  phone,
}) => {
  await addParty(phone, {name: 'Bilal', phone: '0301 2345678', opening: '700'});
  await phone.sees('You gave');
  await phone.tap(
    'Back',
    'Reports',
    'Credit ageing…',
    'Share statement: Bilal',
  );
  expect(await sharedPdf(phone)).toMatchObject({
    to: 'WhatsApp to +923012345678',
    text: expect.stringContaining('You owe Noor General Store Rs 700'),
  });
});

test('dates that run backwards get a message and no report', async ({
  phone,
}) => {
  await phone.tap('Reports', 'Choose dates');
  await phone.pickDay('To', '2020-01-01');
  await phone.sees("The last day can't be before the first");
  await phone.doesNotSee('Cash flow');
});
