import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Period} from '@domain/days';
import {problem} from '@domain/fields';
import {useWords} from '@/hooks/useWords';
import {Chips, type Choice} from '../ui/Chips';
import {DayInput} from './DayField';

const ENDS = ['from', 'to'] as const;

interface Props<Name> {
  named: readonly Choice<Name>[];
  choice: Name | Period;
  /** The days that the choice comes to. */
  period: Period;
  onChange(choice: Name | Period): void;
  /** Keeps the names to one line. */
  scroll?: boolean;
}

/** Chooses a period by its name, or by its two dates. */
export function PeriodInput<Name extends string>({
  named,
  choice,
  period,
  onChange,
  scroll,
}: Props<Name>): ReactNode {
  const t = useWords();
  const backwards =
    period.to < period.from ? problem('statements.endsBeforeStart') : undefined;
  return (
    <View className="gap-1">
      <Chips<Name | 'dates'>
        scroll={scroll}
        label={t('statements.period')}
        choices={[...named, {value: 'dates', label: t('statements.dates')}]}
        value={typeof choice === 'string' ? choice : 'dates'}
        onChange={chosen => onChange(chosen === 'dates' ? period : chosen)}
      />
      {typeof choice !== 'string' && (
        <View className="flex-row gap-3 pb-1">
          {ENDS.map(end => (
            <View key={end} className="flex-1">
              <DayInput
                label={t(`statements.${end}`)}
                value={period[end]}
                onChange={day => onChange({...period, [end]: day})}
                error={end === 'to' ? backwards : undefined}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
