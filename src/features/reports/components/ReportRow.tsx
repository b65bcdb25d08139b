import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';

import {PastDueBadge} from '@/components/ledger/PastDueBadge';
import type {Listing, ListingRow} from '@documents/reports/view';
import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {TextButton} from '@/components/ui/TextButton';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {View} from 'react-native';
import {Text} from '@/components/ui/Text';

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
  // What is past due is also in the buckets, so it does not stand among them.
  const pastDue = row.cells.find(cell => cell.tone === 'late');
  const parts = row.cells.slice(0, last).flatMap((cell, at) =>
    cell.amount && cell !== pastDue ? (
      <View key={at} accessible>
        <Text size="tag" tone="muted">
          {listing.columns[at].head}
        </Text>
        <Text size="label" tone={cell.tone}>
          {cell.text}
        </Text>
      </View>
    ) : (
      []
    ),
  );
  return (
    <RowGroup>
      <FigureRow
        title={name}
        detail={row.summary}
        figure={format.money(amount)}
        figureTone={tone}
        underFigure={
          listing.isItemised ? listing.columns[last].head : undefined
        }
        onPress={onOpen}>
        <PastDueBadge pastDue={pastDue?.amount ?? 0} />
      </FigureRow>
      {listing.isItemised && parts.length > 0 && (
        <View className="flex-row flex-wrap gap-x-5 gap-y-2 px-4 py-3">
          {parts}
        </View>
      )}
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
