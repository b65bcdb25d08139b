import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {isBill} from '@domain/entries';
import type {Paisa} from '@domain/money';
import {entryMeans, entryTitle} from '@i18n/describe';
import {ConflictNotice} from '@/components/sync/ConflictNotice';
import {RowGroup} from '@/components/ui/Card';
import {FigureRow, type FigureRowProps} from '@/components/ui/FigureRow';
import type {TimelineRow} from '@/data/timeline';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

function dotOf(effect: Paisa): string {
  if (effect === 0) return 'bg-faint';
  return effect > 0 ? 'bg-accent-light' : 'bg-good';
}

/** One row of a party's timeline, with the balance that it left. */
export function TimelineStep({
  row: {entry, date, effect, balance, hasConflict},
}: {
  row: TimelineRow;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {navigate} = useNavigation();
  const day = format.nearDay(date);
  const owing = t(
    balance > 0 ? 'parties.runningOwes' : 'parties.runningYouOwe',
    {amount: format.amount(Math.abs(balance))},
  );
  const underFigure = balance === 0 ? t('parties.runningSettled') : owing;

  function describe(): FigureRowProps {
    if (!entry)
      return {
        title: t('ledger.openingBalance'),
        detail: day,
        figure: format.money(Math.abs(effect)),
        underFigure,
      };
    const row = {
      title: entryTitle(entry, t),
      figure: format.money(entry.total),
      onPress: (): void => navigate('Entry', {entryId: entry.id}),
    };
    if (entry.status === 'void')
      return {
        ...row,
        detail: format.parts(t('ledger.void'), day),
        struck: true,
      };
    const items =
      isBill(entry.kind) &&
      entry.lines.length > 0 &&
      t('ledger.items', {count: entry.lines.length});
    return {
      ...row,
      detail: format.parts(items, entryMeans(entry, t, format), day),
      underFigure,
    };
  }

  return (
    <View className="flex-row gap-2.5">
      <View className="w-2.5 items-center justify-center">
        <View className="absolute h-full w-0.5 bg-border" />
        <View className={`h-2.5 w-2.5 rounded-full ${dotOf(effect)}`} />
      </View>
      <View className="flex-1 gap-1.5 py-1.5">
        <RowGroup>
          <FigureRow {...describe()} />
        </RowGroup>
        {entry && hasConflict && <ConflictNotice entryId={entry.id} />}
      </View>
    </View>
  );
}
