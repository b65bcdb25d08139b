import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {SaveButton} from '@/components/form/SaveButton';
import type {Item, Unsaved} from '@domain/records';
import {AmountField, QuantityField} from '@/components/form/fields';
import {confirmNameIsNew} from '@/components/items/confirmNameIsNew';
import {ItemFields} from '@/components/items/ItemFields';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {save} from '@/data/save';
import {useBooks, useCan} from '@/hooks/useBooks';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone} from '@/store/toast';
import {
  stockedItemSchema,
  typedStockedItem,
  type StockedItemFields,
} from '../stockForms';

interface Props {
  item: Unsaved<Item>;
  onSaved(): void;
  /** Given for a new item, which may be followed by another. */
  onAnother?(): void;
}

export function ItemForm({item, onSaved, onAnother}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const books = useBooks();
  const isNew = onAnother !== undefined;
  const setsOpening = isNew || can('changeOpeningFigures');
  const form = useForm({
    resolver: zodResolver(stockedItemSchema),
    defaultValues: typedStockedItem(item),
  });
  const {control} = form;
  const unit = useWatch({control, name: 'unit'});
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const saving = useTask(
    async (
      {openingQty, openingCost, ...fields}: StockedItemFields,
      then: () => void,
    ) => {
      const opening = setsOpening && {openingQty, openingCost};
      const edited = {...item, ...fields, ...opening};
      if (
        edited.name !== item.name &&
        !(await confirmNameIsNew(books, edited, t))
      )
        return;
      await save(books, 'items', edited);
      showDone(t('items.saved', {name: edited.name}));
      allowLeaving();
      then();
    },
  );
  const saveAnd = (then: () => void): (() => void) =>
    form.handleSubmit(fields => saving.run(fields, then));

  return (
    <Screen
      title={t(isNew ? 'items.add' : 'items.edit')}
      footer={
        <>
          <SaveButton busy={saving.busy} onPress={saveAnd(onSaved)} />
          {isNew && (
            <TextButton
              label={t('common.saveAndAddAnother')}
              onPress={saveAnd(onAnother)}
            />
          )}
        </>
      }>
      <FormProvider {...form}>
        <ItemFields autoFocus={isNew} />
      </FormProvider>
      {setsOpening && (
        <View className="gap-1.5">
          <View className="flex-row gap-3">
            <View className="flex-1">
              <QuantityField
                control={control}
                name="openingQty"
                label={t('items.openingStock')}
                placeholder="0"
              />
            </View>
            <View className="flex-1">
              <AmountField
                control={control}
                name="openingCost"
                label={t('items.openingCost')}
              />
            </View>
          </View>
          <Text size="caption" tone="muted">
            {t(isNew ? 'items.openingHint' : 'items.savedOpeningHint')}
          </Text>
        </View>
      )}
      <QuantityField
        control={control}
        name="lowStockAt"
        label={t('items.lowStockAt')}
        placeholder={t('common.optional')}
        hint={t('items.lowStockHint')}
        unit={unit}
      />
    </Screen>
  );
}
