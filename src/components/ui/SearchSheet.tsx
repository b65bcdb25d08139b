import type {PropsWithChildren, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {RowGroup} from './Card';
import {Text} from './Text';

const MOST_SHOWN = 12;

/** The body of a sheet that searches. A steady height keeps the search box still while the matches change. */
export function SearchSheetBody({children}: PropsWithChildren): ReactNode {
  const {height} = useWindowDimensions();
  return (
    <View className="gap-3" style={{minHeight: height * 0.85}}>
      {children}
    </View>
  );
}

interface MatchesProps<Row> {
  rows: readonly Row[];
  /** Gives each row its key. */
  renderRow(row: Row, at: number): ReactNode;
}

/** The first few matches, and how many more a longer search would reach. */
export function FirstMatches<Row>({
  rows,
  renderRow,
}: MatchesProps<Row>): ReactNode {
  const t = useWords();
  return (
    <>
      <RowGroup>{rows.slice(0, MOST_SHOWN).map(renderRow)}</RowGroup>
      {rows.length > MOST_SHOWN && (
        <Text size="caption" tone="muted" className="text-center">
          {t('parties.searchForMore', {more: rows.length - MOST_SHOWN})}
        </Text>
      )}
    </>
  );
}
