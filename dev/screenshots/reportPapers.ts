import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {Browser} from '@playwright/test';

import {reportView} from '@documents/reports';
import {reportPaper} from '@documents/reports/paper';
import {wordingFor} from '@documents/wording';
import type {Language} from '@domain/languages';
import {REPORT_NAMES} from '@domain/reports';
import {reportPeriod} from '@domain/reports/periods';
import {openBooks} from '@/data/books';
import {readReport} from '@/data/reports';
import {saveAll} from '@/data/save';
import {LOCAL_OWNER, nodeServices} from '../localBooks';
import {printPdf} from '../printPdf';
import {sampleTrade} from '../sample/trade';

/** Writes the sample shop's reports for last month, as PDFs. */
export async function printReports(
  browser: Browser,
  folder: string,
  languages: Language[],
): Promise<void> {
  const books = await openBooks(nodeServices(':memory:'), LOCAL_OWNER);
  await saveAll(books, sampleTrade(books));
  const {shop} = LOCAL_OWNER;
  const today = books.today();

  mkdirSync(folder, {recursive: true});
  for (const name of REPORT_NAMES) {
    const report = await readReport(
      books,
      name,
      reportPeriod('lastMonth', today),
    );
    for (const language of languages) {
      const wording = wordingFor(language, shop, today);
      const {html} = reportPaper(
        reportView(report, wording),
        {shop, today, logo: null},
        wording,
      );
      writeFileSync(
        path.join(folder, `report-${name}-${language}.pdf`),
        await printPdf(browser, html),
      );
    }
  }
  await books.db.destroy();
}
