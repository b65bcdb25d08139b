import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';

import type {NamedEntry} from '@domain/records';
import {useWords} from '@/hooks/useWords';
import {ActionTile} from '../ui/ActionTile';
import {useEntryPapers} from './useEntryPapers';
import {usePdf} from './usePdf';

/** Bill view's tiles for the A4 invoice: one opens the share sheet, and one the party's WhatsApp chat. */
export function InvoiceTiles({entry}: {entry: NamedEntry}): ReactNode {
  const t = useWords();
  const papers = useEntryPapers();
  const toShareSheet = usePdf(() => papers.pdf(entry.id));
  const toWhatsApp = usePdf(() => papers.pdf(entry.id, {toChat: true}));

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
