/** Inputs bound to a react-hook-form. A form holds text as it was typed, and its schema reads it. */
import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import {currencySymbol} from '@domain/money';
import {useOpenShop} from '@/hooks/useBooks';
import {Chips, type Choice} from '../ui/Chips';
import {Text} from '../ui/Text';
import {FieldFrame, type FrameProps} from './FieldFrame';
import {Input, type InputProps} from './Input';

export interface Bound<Typed extends FieldValues, Read> {
  control: Control<Typed, unknown, Read>;
  name: FieldPath<Typed>;
}

type FieldProps<Typed extends FieldValues, Read> = Bound<Typed, Read> &
  InputProps;

export function LineField<Typed extends FieldValues, Read>({
  control,
  name,
  onChangeText,
  ...props
}: FieldProps<Typed, Read>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function AmountField<Typed extends FieldValues, Read>(
  props: FieldProps<Typed, Read>,
): ReactNode {
  const {shop} = useOpenShop();
  const symbol = (
    <Text size={props.large ? 'heading' : 'body'} tone="muted">
      {currencySymbol(shop.currency)}
    </Text>
  );
  return (
    <LineField
      inputMode="decimal"
      placeholder="0"
      typeOver
      before={symbol}
      {...props}
    />
  );
}

export function QuantityField<Typed extends FieldValues, Read>({
  unit,
  ...props
}: FieldProps<Typed, Read> & {unit?: string}): ReactNode {
  return (
    <LineField
      inputMode="decimal"
      typeOver
      after={unit ? <Text tone="muted">{unit}</Text> : null}
      {...props}
    />
  );
}

export function PhoneField<Typed extends FieldValues, Read>(
  props: FieldProps<Typed, Read>,
): ReactNode {
  return <LineField inputMode="tel" alwaysLtr {...props} />;
}

export interface ChoiceProps extends FrameProps {
  choices: readonly Choice<string>[];
  onChosen?(value: string): void;
}

export function ChoiceField<Typed extends FieldValues, Read>({
  control,
  name,
  choices,
  onChosen,
  ...frame
}: Bound<Typed, Read> & ChoiceProps): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame error={fieldState.error?.message} {...frame}>
      <Chips<string>
        label={frame.label}
        choices={choices}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onChosen?.(value);
        }}
      />
    </FieldFrame>
  );
}
