import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {addDays, type Day} from '@domain/days';
import {DayInput} from '@/components/form/DayField';
import {IconButton} from '@/components/ui/IconButton';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function DayStepper({
  day,
  onChange,
}: {
  day: Day;
  onChange(day: Day): void;
}): ReactNode {
  const t = useWords();
  const {today} = useOpenShop();
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        directional
        icon={ChevronLeft}
        label={t('cashbook.dayBefore')}
        onPress={() => onChange(addDays(day, -1))}
      />
      <DayInput
        pill
        label={t('cashbook.day')}
        value={day}
        onChange={onChange}
      />
      <IconButton
        directional
        icon={ChevronRight}
        label={t('cashbook.dayAfter')}
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </View>
  );
}
