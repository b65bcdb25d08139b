import {readInvoice} from '@/data/invoices';
import {linesOn} from '@dev/printer/escPos';
import {textJob} from '@documents/receipt/jobs';
import {receiptOf} from '@documents/receipt/layout';
import {inPlainText} from '@documents/receipt/plainText';
import {wordingFor} from '@documents/wording';
import {openShop, rs} from './shop';

export const figuresOf = ({books}, entry, withBalance = true) =>
  readInvoice(books, entry.id, {withBalance});

export const receiptIn = (language, invoice) =>
  receiptOf(invoice, wordingFor(language, invoice.shop, '2026-12-31'));

/** The lines that a printer makes of an English receipt's bytes. */
export const printed = (invoice, width = 58) =>
  linesOn(textJob(inPlainText(receiptIn('en', invoice)), width));

export const asOneLine = lines => lines.join(' ').replace(/ +/g, ' ');

/** Bilal owed 3,000, and leaves 500 of a bill of 800 unpaid. */
export async function billToBilal() {
  const shop = await openShop();
  const party = await shop.addParty('Bilal', {
    openingBalance: rs(3000),
    openingDate: '2026-10-17',
  });
  const sugar = await shop.addItem('Sugar', 20, 140, {unit: 'kg'});
  const bill = await shop.sell([[sugar, 5, 165]], {
    party,
    discount: 25,
    paid: 300,
    note: 'Slow payer',
  });
  return {shop, party, bill, invoice: await figuresOf(shop, bill)};
}
