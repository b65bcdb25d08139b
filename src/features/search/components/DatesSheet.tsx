import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {monthBefore, monthOf, type Period} from '@domain/days';
import {problem} from '@domain/fields';
import {DayInput} from '@/components/form/DayField';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

interface Props {
  /** Undefined for any date. */
  period: Period | undefined;
  onChoose(period: Period | undefined): void;
  onClose(): void;
}

export function DatesSheet({period, onChoose, onClose}: Props): ReactNode {
  const t = useWords();
  const {today} = useOpenShop();
  const thisMonth = {from: monthOf(today).from, to: today};
  const [picked, setPicked] = useState(period ?? thisMonth);
  const isBackwards = picked.to < picked.from;
  const usual = [
    {label: t('search.anyDate'), days: undefined},
    {label: t('statements.thisMonth'), days: thisMonth},
    {label: t('statements.lastMonth'), days: monthBefore(today)},
  ];

  return (
    <Sheet title={t('search.dates')} onClose={onClose}>
      <RowGroup>
        {usual.map(({label, days}) => (
          <OptionRow
            key={label}
            label={label}
            chosen={days?.from === period?.from && days?.to === period?.to}
            onPress={() => onChoose(days)}
          />
        ))}
      </RowGroup>
      <View className="flex-row gap-3">
        {(['from', 'to'] as const).map(end => (
          <View key={end} className="flex-1">
            <DayInput
              label={t(`statements.${end}`)}
              value={picked[end]}
              onChange={day => setPicked({...picked, [end]: day})}
              error={
                end === 'to' && isBackwards
                  ? problem('statements.endsBeforeStart')
                  : undefined
              }
            />
          </View>
        ))}
      </View>
      <Button
        label={t('search.showDates')}
        disabled={isBackwards}
        onPress={() => onChoose(picked)}
      />
    </Sheet>
  );
}
