import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Period} from '@domain/days';
import {problem} from '@domain/fields';
import {PERIOD_NAMES, type PeriodChoice} from '@domain/statementPeriods';
import {DayInput} from '@/components/form/DayField';
import {Chips} from '@/components/ui/Chips';
import {useWords} from '@/hooks/useWords';

const CHIPS = [...PERIOD_NAMES, 'dates'] as const;

interface Props {
  choice: PeriodChoice;
  /** The days that the choice comes to. */
  period: Period;
  onChange(choice: PeriodChoice): void;
}

export function PeriodPicker({choice, period, onChange}: Props): ReactNode {
  const t = useWords();
  const chip = typeof choice === 'string' ? choice : 'dates';
  return (
    <View className="gap-1 px-5 pb-2">
      <Chips
        label={t('statements.period')}
        choices={CHIPS.map(value => ({value, label: t(`statements.${value}`)}))}
        value={chip}
        onChange={chosen => onChange(chosen === 'dates' ? period : chosen)}
      />
      {chip === 'dates' && (
        <View className="flex-row gap-3 pb-1">
          <View className="flex-1">
            <DayInput
              label={t('statements.from')}
              value={period.from}
              onChange={from => onChange({...period, from})}
            />
          </View>
          <View className="flex-1">
            <DayInput
              label={t('statements.to')}
              value={period.to}
              onChange={to => onChange({...period, to})}
              error={
                period.to < period.from
                  ? problem('statements.endsBeforeStart')
                  : undefined
              }
            />
          </View>
        </View>
      )}
    </View>
  );
}
