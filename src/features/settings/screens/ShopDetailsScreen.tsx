import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {optional, textField} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {formatPhone} from '@domain/phone';
import type {Shop} from '@domain/records';
import {LineField} from '@/components/form/fields';
import {LetterheadPreview} from '@/components/shop/LetterheadPreview';
import {ShopFields} from '@/components/shop/ShopFields';
import {shopFormSchema} from '@/components/shop/shopForm';
import {Screen} from '@/components/ui/Screen';
import {amend} from '@/data/save';
import {useOpenShop} from '@/hooks/useBooks';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {showDone} from '@/store/toast';

export function ShopDetailsScreen({
  navigation,
}: ScreenProps<'ShopDetails'>): ReactNode {
  const t = useWords();
  const {books, shop} = useOpenShop();
  const form = useForm({
    resolver: zodResolver(
      shopFormSchema(shop.country).extend({
        closingLine: optional(textField(LIMITS.closingLine), null),
      }),
    ),
    defaultValues: {
      name: shop.name,
      phone: formatPhone(shop.phone),
      address: shop.address,
      logoUrl: shop.logoUrl,
      closingLine: shop.closingLine ?? '',
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const saving = useTask(async (fields: Partial<Shop>) => {
    await amend(books, 'shops', shop.id, fields);
    showDone(t('common.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('shop.details')}
      footer={
        <SaveButton
          busy={saving.busy}
          onPress={form.handleSubmit(saving.run)}
        />
      }>
      <FormProvider {...form}>
        <LetterheadPreview />
        <ShopFields />
        <LineField
          control={form.control}
          name="closingLine"
          label={t('statements.closingLine')}
          hint={t('statements.closingLineHint')}
          placeholder={t('common.optional')}
        />
      </FormProvider>
    </Screen>
  );
}
