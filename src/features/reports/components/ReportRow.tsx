import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';

import type {Listing, ListingRow} from '@documents/reports/view';
import {Badge} from '@/components/ui/Badge';
import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {TextButton} from '@/components/ui/TextButton';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

interface Props {
  listing: Listing;
  row: ListingRow;
  onOpen(): void;
  onShareStatement?(): void;
}

export function ReportRow({
  listing,
  row,
  onOpen,
  onShareStatement,
}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const last = row.cells.length - 1;
  const name = row.cells[0].text;
  const {amount = 0, tone} = row.cells[last];
  return (
    <RowGroup>
      <FigureRow
        title={name}
        detail={row.summary}
        figure={format.money(amount)}
        figureTone={tone}
        underFigure={
          listing.namesFigure ? listing.columns[last].head : undefined
        }
        onPress={onOpen}>
        {row.warning ? <Badge wash="late" text={row.warning} /> : null}
      </FigureRow>
      {onShareStatement && (
        <TextButton
          icon={Send}
          label={t('reports.shareStatement')}
          name={`${t('reports.shareStatement')}: ${name}`}
          onPress={onShareStatement}
        />
      )}
    </RowGroup>
  );
}
