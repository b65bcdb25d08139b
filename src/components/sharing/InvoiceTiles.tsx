import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';

import {invoicePaper} from '@documents/invoice';
import {wordingFor} from '@documents/wording';
import type {NamedEntry} from '@domain/records';
import {readInvoice} from '@/data/statements';
import {useBooks, useCan} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {useLanguage, useWords} from '@/hooks/useWords';
import {ActionTile} from '../ui/ActionTile';
import {readLogo} from './readLogo';
import {usePdf, type PdfJob} from './usePdf';

/** Bill view's tiles for the A4 invoice: one opens the share sheet, and one the party's WhatsApp chat. */
export function InvoiceTiles({entry}: {entry: NamedEntry}): ReactNode {
  const t = useWords();
  const can = useCan();
  const books = useBooks();
  const appLanguage = useLanguage();
  const {photoFiles} = useServices();

  async function pdfJob(): Promise<PdfJob> {
    const invoice = await readInvoice(books, entry.id, {
      withBalance: can('seePartyBalances'),
    });
    const {shop, party} = invoice;
    const wording = wordingFor(
      party?.language ?? appLanguage,
      shop,
      books.today(),
    );
    return {
      paper: invoicePaper(invoice, wording, await readLogo(photoFiles, shop)),
      chat: party?.phone,
    };
  }
  const toShareSheet = usePdf(async () => ({...(await pdfJob()), chat: null}));
  const toWhatsApp = usePdf(pdfJob);

  return (
    <>
      <ActionTile
        icon={FileText}
        label={t('statements.invoicePdf')}
        busy={toShareSheet.busy}
        onPress={toShareSheet.run}
      />
      <ActionTile
        icon={Send}
        label={t('statements.share')}
        busy={toWhatsApp.busy}
        onPress={toWhatsApp.run}
      />
    </>
  );
}
