import {readInvoice} from '@/data/invoices';
import {invoicePaper} from '@documents/invoice';
import {statementPaper} from '@documents/statement/paper';
import {wordingFor} from '@documents/wording';
import {statementOf} from '@domain/statement';
import {periodFor} from '@domain/statementPeriods';
import {tidyLine} from '@domain/text';
import {amend} from '@/data/save';
import {readStatementSource} from '@/data/statements';

export async function statementFor(shop, party, period = 'thisMonth') {
  const source = await readStatementSource(shop.books, party.id);
  return statementOf(source, periodFor(source, period));
}

export const wordingOf = (statement, language = 'en') =>
  wordingFor(language, statement.shop, statement.madeOn);

export const paperOf = (statement, language = 'en', logo = null) =>
  statementPaper(statement, wordingOf(statement, language), logo);

export async function invoiceFor({books}, bill, withBalance = true) {
  const invoice = await readInvoice(books, bill.id, {withBalance});
  return invoicePaper(
    invoice,
    wordingFor('en', invoice.shop, books.today()),
    null,
  );
}

export const changeShop = ({books}, fields) =>
  amend(books, 'shops', books.shopId, fields);

/** The words on each page, from its markup. */
export function pagesOf({html}) {
  return html
    .split('<section')
    .slice(1)
    .map(page =>
      tidyLine(
        `<section${page}`
          .replace(/<[^>]*>/g, ' ')
          .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
      ),
    );
}

export const wordsOf = paper => pagesOf(paper).join(' ');
