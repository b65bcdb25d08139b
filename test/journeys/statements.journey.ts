import {editBill, writeBill} from '@dev/driver/bills';
import {addDealing, addParty, openParty} from '@dev/driver/parties';
import {expect, test} from '@test/support/journey';
import {logoPng} from '@test/support/logoPng';
import {sharedPdf} from '@test/support/pdf';

const BILAL = {name: 'Bilal', phone: '0301 2345678', opening: '700'};

test("acceptance 8: with WhatsApp absent, the share sheet opens with a PDF that carries the shop's name", async ({
  phone,
}) => {
  await phone.set({noWhatsApp: true});
  await addParty(phone, BILAL);
  await phone.tap('Share to WhatsApp');
  expect(await sharedPdf(phone)).toMatchObject({
    to: 'Share sheet',
    text: expect.stringContaining('You owe Noor General Store Rs 700'),
  });
});

test("one tap takes the statement to the party's chat", async ({phone}) => {
  await addParty(phone, BILAL);
  await phone.tap('Share to WhatsApp');
  expect(await sharedPdf(phone)).toMatchObject({
    to: 'WhatsApp to +923012345678',
    name: expect.stringMatching(/^Noor-General-Store_Bilal_.*\.pdf$/),
  });
});

test('Party detail remembers the last statement that was shared', async ({
  phone,
}) => {
  await addParty(phone, BILAL);
  await phone.tap('Share to WhatsApp');
  await phone.sees('Statement last shared · Today · Rs 700');
});

test('a party with no phone gets the share sheet', async ({phone}) => {
  await addParty(phone, {name: 'Ali'});
  await phone.tap('Share to WhatsApp');
  expect((await sharedPdf(phone)).to).toBe('Share sheet');
});

test('two quick taps make one PDF', async ({phone}) => {
  await addParty(phone, BILAL);
  await phone.control('Share to WhatsApp').dblclick();
  await phone.sees('Statement last shared');
  await addDealing(phone, 'got', '200');
  await phone.tap('Share to WhatsApp');
  expect((await sharedPdf(phone, 2)).text).toContain(
    'You owe Noor General Store Rs 500',
  );
});

test('a PDF that fails says so, and Retry shares it', async ({phone}) => {
  await addParty(phone, BILAL);
  await phone.set({pdfFails: true});
  await phone.tap('Share to WhatsApp');
  await phone.sees("The PDF wasn't shared");
  await phone.set({pdfFails: false});
  await phone.tap('Retry');
  expect((await sharedPdf(phone)).text).toContain('Rs 700');
});

test('a period that ends before it starts is refused, and cannot be shared', async ({
  phone,
}) => {
  await addParty(phone, BILAL);
  await phone.tap('Statement PDF', 'Choose dates');
  await phone.pickDay('To', '2020-01-01');
  await phone.sees("The last day can't be before the first");
  await phone.doesNotSee('Send as message');
});

test('the PDF covers the two dates that were chosen', async ({phone}) => {
  await addParty(phone, {...BILAL, since: '2025-01-10'});
  await phone.tap('Statement PDF', 'Choose dates');
  await phone.pickDay('From', '2025-03-01');
  await phone.pickDay('To', '2025-03-31');
  await phone.tap('Share or save PDF');
  expect(await sharedPdf(phone)).toMatchObject({
    to: 'Share sheet',
    text: expect.stringContaining('1–31 March 2025'),
  });
});

test("the reader's language is remembered for the party", async ({phone}) => {
  await addParty(phone, BILAL);
  await phone.tap('Statement PDF', 'Language of the statement:…', 'हिन्दी');
  await phone.sees('Bilal का हिसाब');
  await phone.tap('Back', 'Statement PDF', 'Send as message');
  await expect
    .poll(() => phone.happenings())
    .toEqual([
      {
        what: 'WhatsApp to +923012345678',
        text: expect.stringContaining('Bilal जी'),
      },
    ]);
});

test('the round goes from the past due to the rest, and ticks each one', async ({
  phone,
}) => {
  await addParty(phone, {name: 'Ali', phone: '0301 2345679', opening: '9000'});
  await phone.sees('Statement PDF');
  await phone.tap('Back');
  await addParty(phone, {...BILAL, since: '2025-01-10'});
  await phone.sees('Statement PDF');
  await phone.tap('Back', 'Home', '1 customer is past due', 'Share next');
  await phone.sees('1 of 2 shared', 'Next: Ali');
  await phone.tap('Share next');
  await phone.sees('2 of 2 shared');
  expect((await phone.happenings()).map(each => each.what)).toEqual([
    'WhatsApp to +923012345678',
    'WhatsApp to +923012345679',
  ]);
});

test('the letterhead shows as it is typed, and then goes on the statement', async ({
  phone,
}) => {
  await phone.tap('More', 'Shop details', 'Add a logo');
  await phone.pickPhoto('Choose from gallery', logoPng(400, 100));
  await phone.sees('Change logo');
  await phone.type('Address', 'Mall Road, Murree');
  await phone.type('Closing line', 'Closed on Fridays');
  await phone.sees('Noor General Store Mall Road, Murree', 'Closed on Fridays');
  await phone.tap('Save');
  await addParty(phone, BILAL);
  await phone.tap('Share to WhatsApp');
  expect((await sharedPdf(phone)).text).toMatch(
    /^Noor General Store Mall Road, Murree .* Closed on Fridays/,
  );
});

async function billToBilal(phone) {
  await addParty(phone, BILAL);
  await phone.sees('Statement PDF');
  await phone.tap('Back');
  await writeBill(phone, 'sale', {
    party: 'Bilal',
    lines: [{text: 'Rope', qty: '2', price: '150'}],
    paid: '100',
  });
}

test('a statement shared again after a bill is edited has the edit', async ({
  phone,
}) => {
  await billToBilal(phone);
  await phone.tap('Back');
  await openParty(phone, 'Bilal');
  await phone.tap('Share to WhatsApp');
  expect((await sharedPdf(phone)).text).toContain('Rope 2 × 150 300');
  await phone.tap('Bill A-101…');
  await editBill(phone, 'sale', {change: {Rope: {qty: '3'}}});
  await phone.tap('Back', 'Share to WhatsApp');
  expect((await sharedPdf(phone, 2)).text).toContain('Rope 3 × 150 450');
});

test("Bill view sends the invoice to the party's chat, or to the share sheet", async ({
  phone,
}) => {
  const text = expect.stringMatching(
    /Rope 2 150 300 .* Left on this bill Rs 200 .* Rs 700 .* Rs 900/,
  );
  await billToBilal(phone);
  await phone.tap('Share');
  expect(await sharedPdf(phone)).toMatchObject({
    to: 'WhatsApp to +923012345678',
    text,
  });
  await phone.tap('A4 PDF');
  expect(await sharedPdf(phone, 2)).toMatchObject({to: 'Share sheet', text});
});
