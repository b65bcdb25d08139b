import Banknote from 'lucide-react-native/icons/banknote';
import PenLine from 'lucide-react-native/icons/pen-line';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactNode} from 'react';

import type {AttachmentKind} from '@domain/records';
import {RowGroup} from '@/components/ui/Card';
import type {Glyph} from '@/components/ui/Icon';
import {MenuRow} from '@/components/ui/MenuRow';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {useWords} from '@/hooks/useWords';

const ICONS: Record<AttachmentKind, Glyph> = {
  supplier_invoice: Truck,
  cash_receipt: Banknote,
  voucher: Ticket,
  handwritten: PenLine,
};

interface Props {
  papers: AttachmentKind[];
  onChoose(paper: AttachmentKind): void;
}

export function PaperKinds({papers, onChoose}: Props): ReactNode {
  const t = useWords();
  return (
    <>
      <SectionTitle title={t('scanner.whichPaper')} />
      <RowGroup>
        {papers.map(paper => (
          <MenuRow
            key={paper}
            icon={ICONS[paper]}
            label={t(`scanner.paper_${paper}`)}
            detail={t(`scanner.about_${paper}`)}
            onPress={() => onChoose(paper)}
          />
        ))}
      </RowGroup>
    </>
  );
}
