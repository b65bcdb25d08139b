import {readInvoice} from '@/data/invoices';
import {invoicePaper} from '@documents/invoice';
import {receiptOf} from '@documents/receipt/layout';
import {paymentPaper} from '@documents/receipt/paymentPaper';
import type {Receipt} from '@documents/receipt/rows';
import {wordingFor, type Wording} from '@documents/wording';
import {isBill} from '@domain/entries';
import type {Invoice} from '@domain/invoice';
import {useBooks, useCan} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {useLanguage} from '@/hooks/useWords';
import {readLogo} from './readLogo';
import type {PdfJob} from './usePdf';

interface EntryPapers {
  receipt(entryId: string): Promise<Receipt>;
  /** For the share sheet, unless it is to go to the party's chat. */
  pdf(entryId: string, options?: {toChat: boolean}): Promise<PdfJob>;
}

/** A bill or a payment on paper: in the party's language, and with a balance only if the member may see it. */
export function useEntryPapers(): EntryPapers {
  const books = useBooks();
  const withBalance = useCan()('seePartyBalances');
  const appLanguage = useLanguage();
  const {photoFiles} = useServices();

  function wordingOf({party, shop}: Invoice): Wording {
    return wordingFor(party?.language ?? appLanguage, shop, books.today());
  }

  return {
    async receipt(entryId) {
      const invoice = await readInvoice(books, entryId, {withBalance});
      return receiptOf(invoice, wordingOf(invoice));
    },
    async pdf(entryId, options) {
      const invoice = await readInvoice(books, entryId, {withBalance});
      const paperOf = isBill(invoice.kind) ? invoicePaper : paymentPaper;
      const logo = await readLogo(photoFiles, invoice.shop);
      return {
        paper: paperOf(invoice, wordingOf(invoice), logo),
        chat: options?.toChat ? invoice.party?.phone : null,
      };
    },
  };
}
