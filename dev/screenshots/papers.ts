import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {Browser} from '@playwright/test';

import {readInvoice} from '@/data/invoices';
import {invoicePaper} from '@documents/invoice';
import type {Paper} from '@documents/pages';
import {statementPaper} from '@documents/statement/paper';
import {wordingFor} from '@documents/wording';
import {addDays} from '@domain/days';
import {LANGUAGES, type Language} from '@domain/languages';
import {statementOf, type StatementSource} from '@domain/statement';
import {periodFor, type PeriodChoice} from '@domain/statementPeriods';
import {openBooks} from '@/data/books';
import {listParties} from '@/data/parties';
import {saveAll} from '@/data/save';
import {readStatementSource} from '@/data/statements';
import {inBookOrder} from '@domain/entries';
import {LOCAL_OWNER, nodeServices} from '../localBooks';
import {printPdf} from '../printPdf';
import {sampleTrade} from '../sample/trade';

const YEAR_END = new Date('2026-12-31T14:00:00Z');

function statement(
  source: StatementSource,
  period: PeriodChoice,
  language: Language = 'en',
): Paper {
  return statementPaper(
    statementOf(source, periodFor(source, period)),
    wordingFor(language, source.shop, source.today),
    null,
  );
}

async function samplePapers(): Promise<Record<string, Paper>> {
  const books = await openBooks(
    nodeServices(':memory:', () => YEAR_END),
    LOCAL_OWNER,
  );
  await saveAll(books, sampleTrade(books));
  const sources: Record<string, StatementSource> = {};
  for (const {id, name} of await listParties(books))
    sources[name] = await readStatementSource(books, id);

  const bilal = sources.Bilal;
  const lastWeeks = {from: addDays(bilal.today, -20), to: bilal.today};
  // No one in the sample shop buys enough to fill five pages, so the hotel takes on others' entries too.
  const busy = {
    ...sources['Zubair Hotel'],
    units: Object.assign(
      {},
      ...Object.values(sources).map(source => source.units),
    ),
    entries: ['Zubair Hotel', 'Ali', 'Farzana', 'Nasreen', 'Rukhsana']
      .flatMap(name => sources[name].entries)
      .sort(inBookOrder),
  };
  const [longestBill] = [...bilal.entries].sort(
    (a, b) => b.lines.length - a.lines.length || b.paid - a.paid,
  );
  const invoice = await readInvoice(books, longestBill.id, {withBalance: true});
  await books.db.destroy();

  return {
    ...Object.fromEntries(
      LANGUAGES.map(language => [
        `statement-${language}`,
        statement(bilal, lastWeeks, language),
      ]),
    ),
    'statement-supplier': statement(sources['Madina Traders'], 'lastMonth'),
    'statement-long': statement(busy, 'allTime'),
    invoice: invoicePaper(
      invoice,
      wordingFor('en', bilal.shop, bilal.today),
      null,
    ),
  };
}

/** Writes the sample shop's statements and an invoice, as PDFs. */
export async function printPapers(
  browser: Browser,
  folder: string,
): Promise<void> {
  mkdirSync(folder, {recursive: true});
  for (const [name, {html}] of Object.entries(await samplePapers()))
    writeFileSync(
      path.join(folder, `${name}.pdf`),
      await printPdf(browser, html),
    );
}
