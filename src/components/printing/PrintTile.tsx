import {useNavigation} from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import type {ReactNode} from 'react';

import {readPrinter} from '@/data/printer';
import {useBooks} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showFailure} from '@/store/toast';
import {useEntryPapers} from '../sharing/useEntryPapers';
import {usePdf} from '../sharing/usePdf';
import {ActionTile} from '../ui/ActionTile';
import {usePrinting} from './usePrinting';

/** Prints a bill or a payment. With no printer yet, it leads to the settings, which then print it. */
export function PrintTile({entryId}: {entryId: string}): ReactNode {
  const t = useWords();
  const books = useBooks();
  const {navigate} = useNavigation();
  const papers = useEntryPapers();
  const choosePrinter = (): void => navigate('Printer', {entryId});

  const pdf = usePdf(() => papers.pdf(entryId));
  const printing = usePrinting({
    onSavePdf: pdf.run,
    onChangePrinter: choosePrinter,
  });
  const start = useTask(
    async () => {
      const printer = await readPrinter(books);
      if (!printer) return choosePrinter();
      await printing.run({printer, receipt: await papers.receipt(entryId)});
    },
    error => showFailure(error, 'printing.failed'),
  );

  return (
    <>
      <ActionTile
        icon={Printer}
        label={t('printing.print')}
        busy={printing.busy || pdf.busy}
        onPress={start.run}
      />
      {printing.view}
    </>
  );
}
