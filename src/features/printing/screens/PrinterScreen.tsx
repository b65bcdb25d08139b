import type {ReactNode} from 'react';

import {testReceipt} from '@documents/receipt/layout';
import {wordingFor} from '@documents/wording';
import {useEntryPapers} from '@/components/sharing/useEntryPapers';
import {usePdf} from '@/components/sharing/usePdf';
import {LoadedScreen} from '@/components/ui/Screen';
import {readPrinter} from '@/data/printer';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useLanguage} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {PrinterSettings} from '../components/PrinterSettings';

export function PrinterScreen({route}: ScreenProps<'Printer'>): ReactNode {
  const entryId = route.params?.entryId;
  const {shop, today} = useOpenShop();
  const language = useLanguage();
  const papers = useEntryPapers();
  const pdf = usePdf(papers.pdf);
  const reading = useRead(['printer', entryId], async books => ({
    printer: await readPrinter(books),
    waiting: entryId ? await papers.receipt(entryId) : null,
  }));

  return (
    <LoadedScreen reading={reading}>
      {({printer, waiting}) => (
        <PrinterSettings
          kept={printer}
          test={testReceipt(shop, wordingFor(language, shop, today))}
          waiting={waiting}
          onSavePdf={entryId ? () => pdf.run(entryId) : undefined}
        />
      )}
    </LoadedScreen>
  );
}
