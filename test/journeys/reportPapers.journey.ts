import {LOCAL_OWNER} from '@dev/localBooks';
import {printPdf} from '@dev/printPdf';
import {reportView} from '@documents/reports';
import {reportPaper} from '@documents/reports/paper';
import {wordingFor} from '@documents/wording';
import {REPORT_NAMES} from '@domain/reports';
import {expect, test} from '@test/support/journey';
import {pdfPages} from '@test/support/pdf';
import {DECEMBER} from '@test/support/reports';
import {openShop} from '@test/support/shop';
import {pagesOf} from '@test/support/statements';
import {readReport} from '@/data/reports';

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
