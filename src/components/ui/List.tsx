import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {PagedReading, Reading} from '@/hooks/useRead';
import {Pending} from './Loaded';

interface Props<Row> {
  reading: Reading<unknown> | PagedReading<unknown>;
  /** Undefined until they are read. */
  rows: readonly Row[] | undefined;
  keyOf(row: Row): string;
  renderRow(row: Row, at: number): ReactNode;
  empty: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** No gap between rows, for those that draw their own. */
  joined?: boolean;
  underFloatingButton?: boolean;
}

/** A virtualised list that fills a `Screen` with `fixed`, with its loading, failed and empty states. */
export function List<Row>({
  reading,
  rows,
  keyOf,
  renderRow,
  empty,
  header,
  footer,
  joined,
  underFloatingButton,
}: Props<Row>): ReactNode {
  const shown = reading.error ? undefined : rows;
  return (
    <FlashList
      tabIndex={0}
      data={shown ?? []}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <View className={joined ? 'px-5' : 'px-5 pb-3'}>
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header ? <View className="gap-3 px-5 pb-3">{header}</View> : null
      }
      ListEmptyComponent={
        <View className="px-5">
          {shown ? empty : <Pending reading={reading} />}
        </View>
      }
      ListFooterComponent={
        <View className={underFloatingButton ? 'px-5 pb-20' : 'px-5 pb-3'}>
          {footer}
        </View>
      }
      onEndReached={'readMore' in reading ? reading.readMore : undefined}
      // A new entry goes on top, and must come into view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
