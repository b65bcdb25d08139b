import type {ReactNode} from 'react';

import {testReceipt} from '@documents/receipt/layout';
import {useEntryPapers} from '@/components/sharing/useEntryPapers';
import {usePdf} from '@/components/sharing/usePdf';
import {LoadedScreen} from '@/components/ui/Screen';
import {readPrinter} from '@/data/printer';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWording} from '@/hooks/useWording';
import type {ScreenProps} from '@/navigation/routes';
import {PrinterSettings} from '../components/PrinterSettings';

export function PrinterScreen({route}: ScreenProps<'Printer'>): ReactNode {
  const entryId = route.params?.entryId;
  const {shop} = useOpenShop();
  const wording = useWording();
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
          test={testReceipt(shop, wording)}
          waiting={waiting}
          onSavePdf={entryId ? () => pdf.run(entryId) : undefined}
        />
      )}
    </LoadedScreen>
  );
}
