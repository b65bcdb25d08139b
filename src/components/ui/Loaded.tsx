import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {messageFor} from '@i18n/refusal';
import type {Reading} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {Blank} from './Blank';
import {Button} from './Button';
import {Card} from './Card';

/** A skeleton while something is read, or the failure with Retry. */
export function Pending({reading}: {reading: Reading<unknown>}): ReactNode {
  const t = useWords();
  if (reading.error) {
    return (
      <Blank
        icon={CircleAlert}
        title={t('problems.loadFailedTitle')}
        message={t(messageFor(reading.error, 'problems.booksAreSafe'))}>
        <Button
          look="secondary"
          label={t('common.retry')}
          onPress={reading.refetch}
        />
      </Blank>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3">
      {[1, 2, 3].map(row => (
        <Card key={row} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-full bg-pressed" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-pressed" />
            <View className="h-3 w-2/5 rounded-full bg-pressed" />
          </View>
        </Card>
      ))}
    </View>
  );
}

export interface LoadedProps<T> {
  reading: Reading<T>;
  children(data: T): ReactNode;
}

/** Shows its children once their data is read. After a failed read it shows the failure, never the old figures. */
export function Loaded<T>({reading, children}: LoadedProps<T>): ReactNode {
  return reading.error || reading.data === undefined ? (
    <Pending reading={reading} />
  ) : (
    children(reading.data)
  );
}
