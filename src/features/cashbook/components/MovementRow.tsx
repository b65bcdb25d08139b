import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {entryTitle} from '@i18n/describe';
import {EntryRow} from '@/components/ledger/EntryRow';
import {signed} from '@/components/ledger/signed';
import {RowGroup} from '@/components/ui/Card';
import type {FigureRowProps} from '@/components/ui/FigureRow';
import type {Movement} from '@/data/cashbook';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

/** An entry as the cashbook sees it: of a bill, only the part that was paid. */
export function MovementRow({
  movement: {entry, change},
}: {
  movement: Movement;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {navigate} = useNavigation();
  const figure: Partial<FigureRowProps> =
    change === 0
      ? {figure: format.money(entry.paid)}
      : {
          figure: signed(change, format.money),
          figureTone: change > 0 ? 'good' : 'bad',
        };
  return (
    <RowGroup>
      <EntryRow
        entry={entry}
        detail={format.parts(
          entry.twinPhone && format.phone(entry.twinPhone),
          entryTitle(entry, t),
          entry.kind !== 'transfer' && entry.walletName,
          entry.status === 'void' && t('ledger.void'),
        )}
        {...figure}
        underFigure={
          entry.paid < entry.total
            ? t('cashbook.ofTotal', {amount: format.money(entry.total)})
            : undefined
        }
        onPress={() => navigate('Entry', {entryId: entry.id})}
      />
    </RowGroup>
  );
}
