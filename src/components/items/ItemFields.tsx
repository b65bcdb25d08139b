import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {AmountField, LineField} from '../form/fields';
import {Chips} from '../ui/Chips';
import type {TypedItem} from './itemForm';

/** The fields that the item form and a bill's new item share. It goes inside a `FormProvider`. */
export function ItemFields({autoFocus}: {autoFocus?: boolean}): ReactNode {
  const t = useWords();
  const {control, setValue} = useFormContext<TypedItem>();
  const unit = useWatch({control, name: 'unit'});
  const commonUnits = t('items.commonUnits').split(',');

  return (
    <>
      <LineField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus={autoFocus}
      />
      <View className="gap-1">
        <LineField
          control={control}
          name="unit"
          label={t('items.unit')}
          placeholder={t('items.unitPlaceholder')}
          autoCapitalize="none"
        />
        <Chips
          scroll
          label={t('items.unit')}
          choices={commonUnits.map(each => ({value: each, label: each}))}
          value={unit}
          onChange={chosen =>
            setValue('unit', chosen, {shouldDirty: true, shouldValidate: true})
          }
        />
      </View>
      <AmountField
        control={control}
        name="salePrice"
        label={t('items.salePrice')}
      />
    </>
  );
}
