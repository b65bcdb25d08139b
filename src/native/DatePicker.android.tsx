import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import {useEffect, useState, type ReactNode} from 'react';

import {fromLocalDate, toLocalDate} from '@domain/days';
import {EARLIEST_DAY} from '@domain/limits';
import {useWords} from '@/hooks/useWords';
import type {DatePickerProps} from '@/services/datePicker';

/** Android's calendar is a dialog of its own, so nothing is drawn here. */
export function DatePicker({
  day,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const t = useWords();
  // Kept from the first render: opening the dialog again would undo the day that the user has tapped.
  const [dialog] = useState<AndroidNativeProps>(() => ({
    mode: 'date',
    value: toLocalDate(day),
    minimumDate: toLocalDate(EARLIEST_DAY),
    maximumDate: toLocalDate(latest),
    positiveButton: {label: t('common.done')},
    negativeButton: {label: t('common.cancel')},
    onValueChange: (_event, date) => onPick(fromLocalDate(date)),
    onDismiss,
    onError: onDismiss,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open(dialog);
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [dialog]);

  return null;
}
