import {writeBill} from '@dev/driver/bills';
import {addParty} from '@dev/driver/parties';
import {LOCAL_OWNER} from '@dev/localBooks';
import {printPdf} from '@dev/printPdf';
import {reportView} from '@documents/reports';
import {reportPaper} from '@documents/reports/paper';
import {wordingFor} from '@documents/wording';
import {REPORT_NAMES} from '@domain/reports';
import {expect, test} from '@test/support/journey';
import {pdfPages, sharedPdf} from '@test/support/pdf';
import {DECEMBER} from '@test/support/reports';
import {openShop} from '@test/support/shop';
import {pagesOf} from '@test/support/statements';
import {readReport} from '@/data/reports';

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
  await phone.sees('Asma Rs 1,000 Total 31–60 days 1,000 Past due 1,000');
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
  await phone.tap('Reports', 'Dates');
  await phone.pickDay('To', '2020-01-01');
  await phone.sees("The last day can't be before the first");
  await phone.doesNotSee('Cash flow');
});

for (const language of ['en', 'ur']) {
  test(`reports with the longest names and largest amounts print as numbered (${language})`, async ({
    browser,
  }) => {
    const shop = await openShop();
    for (let at = 10; at < 30; at++) {
      const name = `${at} `.padEnd(80, 'Muhammad Wahab ');
      const party = await shop.addParty(name, {
        type: at % 2 ? 'customer' : 'supplier',
        phone: `+9230123456${at}`,
      });
      await shop[at % 2 ? 'gave' : 'got'](party, 999_999_998.99, shop.cash, {
        date: `2026-${10 + (at % 3)}-${at}`,
      });
      await shop.addItem(name, 9999, 99_999.99);
    }
    const letterhead = {shop: LOCAL_OWNER.shop, today: DECEMBER.to, logo: null};
    const wording = wordingFor(language, letterhead.shop, letterhead.today);
    for (const name of REPORT_NAMES) {
      const paper = reportPaper(
        reportView(await readReport(shop.books, name, DECEMBER), wording),
        letterhead,
        wording,
      );
      expect(await pdfPages(await printPdf(browser, paper.html))).toHaveLength(
        pagesOf(paper).length,
      );
    }
  });
}
