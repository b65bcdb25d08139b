import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {z} from 'zod';

import {amountOrZeroField, optional} from '@domain/fields';
import {currencySymbol} from '@domain/money';
import {countryOfPhone, formatPhone} from '@domain/phone';
import {guessCountry, guessCurrency, HOME_CURRENCIES} from '@domain/regions';
import {ChoiceField, LineField} from '@/components/form/fields';
import {ShopFields} from '@/components/shop/ShopFields';
import {shopFormSchema} from '@/components/shop/shopForm';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {useApi} from '@/hooks/useApi';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {signOut, useSession} from '@/store/session';
import {setUpShop} from '../setUpShop';

export function ShopSetupScreen(): ReactNode {
  const t = useWords();
  const api = useApi();
  const services = useServices();
  const [region] = useState(services.region);
  const phone = useSession(session => session.me?.phone ?? '');
  const country = countryOfPhone(phone) ?? guessCountry(region);
  const guessed = guessCurrency(guessCountry(region), region);
  const currencies = [
    ...new Set([guessed, ...Object.values(HOME_CURRENCIES), region.currency]),
  ];

  const schema = shopFormSchema(country).extend({
    currency: z.string(),
    cash: optional(amountOrZeroField, 0),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: '',
      phone: formatPhone(phone),
      address: '',
      logoUrl: null,
      currency: guessed,
      cash: '',
    },
  });

  const saving = useTask(({cash, ...fields}: z.output<typeof schema>) =>
    setUpShop(api, services, {
      details: {
        ...fields,
        country,
        timeZone: region.timeZone,
        closingLine: null,
      },
      cash: {name: t('shop.cashWallet'), openingBalance: cash},
    }),
  );
  const leaving = useTask(() => signOut(services.token));

  return (
    <Screen
      root
      title={t('shop.setupTitle')}
      subtitle={t('shop.setupSubtitle')}
      footer={
        <Button
          label={t('shop.open')}
          busy={saving.busy}
          onPress={form.handleSubmit(saving.run)}
        />
      }>
      <FormProvider {...form}>
        <ShopFields />
      </FormProvider>
      <ChoiceField
        control={form.control}
        name="currency"
        label={t('shop.currency')}
        choices={currencies.map(code => ({value: code, label: code}))}
      />
      <LineField
        control={form.control}
        name="cash"
        label={t('shop.openingCash')}
        hint={t('shop.openingCashHint')}
        inputMode="decimal"
        placeholder="0"
        before={
          <Text tone="muted">{currencySymbol(form.watch('currency'))}</Text>
        }
      />
      <TextButton label={t('shop.otherNumber')} onPress={leaving.run} />
    </Screen>
  );
}
