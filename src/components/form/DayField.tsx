import Calendar from 'lucide-react-native/icons/calendar';
import {useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Pressable} from 'react-native';

import type {Day} from '@domain/days';
import {useOpenShop} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {Icon} from '../ui/Icon';
import {PillButton} from '../ui/PillButton';
import {Text} from '../ui/Text';
import {FieldFrame, type FrameProps} from './FieldFrame';
import type {Bound} from './fields';

interface Props extends FrameProps {
  value: Day;
  onChange(day: Day): void;
  /** Small, for a header. */
  pill?: boolean;
}

/** Shows a day, and opens the phone's calendar to change it. The calendar stops at today. */
export function DayInput({value, onChange, pill, ...frame}: Props): ReactNode {
  const {DatePicker} = useServices();
  const {format, today} = useOpenShop();
  const [picking, setPicking] = useState(false);
  const shown = format.nearDay(value);
  const name = `${frame.label}: ${shown}`;

  function pick(day: Day): void {
    setPicking(false);
    onChange(day);
  }

  return (
    <FieldFrame hideLabel={pill} {...frame}>
      {pill ? (
        <PillButton
          label={shown}
          name={name}
          icon={Calendar}
          onPress={() => setPicking(true)}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={name}
          onPress={() => setPicking(true)}
          className={`min-h-14 flex-row items-center gap-2.5 rounded-xl border bg-white px-4 active:bg-pressed ${frame.error ? 'border-bad' : 'border-border'}`}>
          <Icon glyph={Calendar} />
          <Text className="shrink">{shown}</Text>
        </Pressable>
      )}
      {picking && (
        <DatePicker
          day={value}
          latest={today}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

export function DayField<Typed extends FieldValues, Read>({
  control,
  name,
  ...frame
}: Bound<Typed, Read> & FrameProps): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <DayInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...frame}
    />
  );
}
