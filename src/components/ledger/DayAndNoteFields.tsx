import type {ReactNode} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import {View} from 'react-native';

import type {Entry} from '@domain/records';
import {useWords} from '@/hooks/useWords';
import {DayField} from '../form/DayField';
import {LineField} from '../form/fields';

/** An entry's date and private note, on one line. */
export function DayAndNoteFields<
  Typed extends Pick<Entry, 'date' | 'note'>,
  Read,
>({control}: {control: Control<Typed, unknown, Read>}): ReactNode {
  const t = useWords();
  const note = t('dealings.privateNote');
  return (
    <View className="flex-row gap-3">
      <DayField
        hideLabel
        control={control}
        name={'date' as FieldPath<Typed>}
        label={t('common.date')}
      />
      <View className="flex-1">
        <LineField
          hideLabel
          control={control}
          name={'note' as FieldPath<Typed>}
          label={note}
          placeholder={note}
        />
      </View>
    </View>
  );
}
