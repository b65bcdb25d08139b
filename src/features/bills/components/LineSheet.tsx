import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import type {BillKind} from '@domain/bills';
import type {Line} from '@domain/records';
import {AmountField, LineField, QuantityField} from '@/components/form/fields';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useWords} from '@/hooks/useWords';
import {
  afterTyping,
  lineFormSchema,
  typedLineOf,
  type LineFigure,
} from '../lineForm';

interface Props {
  kind: BillKind;
  line: Line;
  unit: string;
  /** It is not on the bill yet. */
  isNew: boolean;
  onDone(line: Line): void;
  onRemove(line: Line): void;
  onClose(): void;
}

/** One line's quantity, price and total. Any two give the third. */
export function LineSheet({
  kind,
  line,
  unit,
  isNew,
  onDone,
  onRemove,
  onClose,
}: Props): ReactNode {
  const t = useWords();
  const {control, formState, getValues, setValue, trigger, handleSubmit} =
    useForm({
      resolver: zodResolver(lineFormSchema),
      defaultValues: typedLineOf(line, isNew),
    });
  const isFreeText = line.itemId === null;
  const startsOnPrice = isNew && kind === 'sale';

  function follow(typedIn: LineFigure): void {
    const next = afterTyping(getValues(), kind, typedIn);
    setValue('workedOut', next.workedOut);
    setValue(next.workedOut, next[next.workedOut]);
    if (formState.isSubmitted) trigger();
  }

  const finish = handleSubmit(({description, qty, unitPrice, lineTotal}) =>
    onDone({...line, description, qty, unitPrice, lineTotal}),
  );

  return (
    <Sheet
      title={isFreeText ? t('bills.freeLine') : line.description}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          {!isNew && (
            <Button
              look="secondary"
              label={t('common.remove')}
              onPress={() => onRemove(line)}
            />
          )}
          <Button grow label={t('common.done')} onPress={finish} />
        </View>
      }>
      {isFreeText && (
        <LineField
          control={control}
          name="description"
          label={t('common.name')}
        />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <QuantityField
            control={control}
            name="qty"
            label={t('bills.quantity')}
            unit={unit}
            autoFocus={!startsOnPrice}
            onChangeText={() => follow('qty')}
          />
        </View>
        <View className="flex-1">
          <AmountField
            control={control}
            name="unitPrice"
            label={t('bills.price')}
            autoFocus={startsOnPrice}
            onChangeText={() => follow('unitPrice')}
          />
        </View>
      </View>
      <AmountField
        large
        control={control}
        name="lineTotal"
        label={t('bills.lineTotal')}
        hint={t(`bills.lineTotalHint_${kind}`)}
        onChangeText={() => follow('lineTotal')}
      />
    </Sheet>
  );
}
