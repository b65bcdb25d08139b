import {readInvoice} from '@/data/invoices';
import {linesOn} from '@dev/printer/escPos';
import {textJob} from '@documents/receipt/jobs';
import {receiptOf} from '@documents/receipt/layout';
import {inPlainText} from '@documents/receipt/plainText';
import {wordingFor} from '@documents/wording';

export const figuresOf = ({books}, entry, withBalance = true) =>
  readInvoice(books, entry.id, {withBalance});

export const receiptIn = (language, invoice) =>
  receiptOf(invoice, wordingFor(language, invoice.shop, '2026-12-31'));

/** The lines that a printer makes of an English receipt's bytes. */
export const printed = (invoice, width = 58) =>
  linesOn(textJob(inPlainText(receiptIn('en', invoice)), width));

export const asOneLine = lines => lines.join(' ').replace(/ +/g, ' ');
