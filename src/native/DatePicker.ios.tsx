import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {fromLocalDate, toLocalDate} from '@domain/days';
import {EARLIEST_DAY} from '@domain/limits';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useLanguage, useWords} from '@/hooks/useWords';
import type {DatePickerProps} from '@/services/datePicker';
import {colors} from '@/theme/colors';

/** The iPhone's calendar is a bare view, so it gets a sheet and a button. */
export function DatePicker({
  day,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const [chosen, setChosen] = useState(day);

  return (
    <Sheet title={t('common.date')} onClose={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          locale={language}
          accentColor={colors.accent.DEFAULT}
          value={toLocalDate(chosen)}
          minimumDate={toLocalDate(EARLIEST_DAY)}
          maximumDate={toLocalDate(latest)}
          onValueChange={(_event, date) => setChosen(fromLocalDate(date))}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onPick(chosen)} />
    </Sheet>
  );
}
