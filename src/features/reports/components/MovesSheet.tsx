import {useNavigation} from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {amountWithin, type MoveFilter} from '@domain/reports/cashFlow';
import {balanceTone} from '@/components/ledger/balanceTone';
import {EntryRow} from '@/components/ledger/EntryRow';
import {signed} from '@/components/ledger/signed';
import {Blank} from '@/components/ui/Blank';
import {RowGroup} from '@/components/ui/Card';
import {Loaded} from '@/components/ui/Loaded';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import type {EntryPlace} from '@/data/entries';
import {readMovesWithin} from '@/data/movesWithin';
import {useFormat} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';

/** One page of entries and, when asked, the next under it. */
function Moves({
  filter,
  before,
}: {
  filter: MoveFilter;
  before?: EntryPlace;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const navigation = useNavigation();
  const [goesOn, setGoesOn] = useState(false);
  const reading = useRead(['movesWithin', filter, before?.id], books =>
    readMovesWithin(books, filter, before),
  );
  return (
    <Loaded reading={reading}>
      {({rows, next}) => (
        <View className="gap-3">
          {rows.length === 0 && !before && (
            <Blank icon={Coins} title={t('reports.noFlowTitle')} />
          )}
          <RowGroup>
            {rows.map(entry => {
              const amount = amountWithin(entry, filter);
              return (
                <EntryRow
                  key={entry.id}
                  entry={entry}
                  figure={signed(amount, format.money)}
                  figureTone={balanceTone(amount)}
                  onPress={() =>
                    navigation.navigate('Entry', {entryId: entry.id})
                  }
                />
              );
            })}
          </RowGroup>
          {next && !goesOn && (
            <TextButton
              label={t('reports.showEarlier')}
              onPress={() => setGoesOn(true)}
            />
          )}
          {next && goesOn && <Moves filter={filter} before={next} />}
        </View>
      )}
    </Loaded>
  );
}

export interface AskedMoves {
  title: string;
  filter: MoveFilter;
}

/** The entries behind a row of the cash flow report. */
export function MovesSheet({
  title,
  filter,
  onClose,
}: AskedMoves & {onClose(): void}): ReactNode {
  const format = useFormat();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text size="label" tone="muted">
        {format.period(filter)}
      </Text>
      <Moves filter={filter} />
    </Sheet>
  );
}
