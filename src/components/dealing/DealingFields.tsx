import type {ReactNode} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';

import {owedAgainst} from '@domain/dealings';
import {plainAmount, type Paisa} from '@domain/money';
import type {Entry, Party, Wallet} from '@domain/records';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {AmountField, ChoiceField, LineField} from '../form/fields';
import {BeforeOpeningNotice} from '../ledger/BeforeOpeningNotice';
import {DayAndNoteFields} from '../ledger/DayAndNoteFields';
import type {Choice} from '../ui/Chips';
import {TextButton} from '../ui/TextButton';
import {DealingBalance} from './DealingBalance';
import type {DatedDealing, TypedDealing} from './dealingForm';

interface Props {
  form: UseFormReturn<TypedDealing, unknown, DatedDealing>;
  /** Left out while it is not known who gave to whom. */
  party?: Party;
  /** The party's balance without this dealing. */
  balance: Paisa;
  wallets: Wallet[];
  /** The entry being edited. Its kind can't change, so money stays money and goods stay goods. */
  editing?: Entry;
  autoFocus?: boolean;
  /** For a screen that keeps `DealingBalance` in its footer. */
  hideBalance?: boolean;
}

/** The fields of "You gave" and "You got", with the balance that they would leave. */
export function DealingFields({
  form: {control, setValue},
  party,
  balance,
  wallets,
  editing,
  autoFocus,
  hideBalance,
}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const format = useFormat();
  const [direction, typedAmount, means, date] = useWatch({
    control,
    name: ['direction', 'amount', 'means', 'date'],
  });
  const owed = party ? owedAgainst(direction, balance) : 0;
  const wallet = wallets.find(each => each.id === means);

  function meansOffered(): Choice<string>[] {
    const money = wallets.map(each => ({value: each.id, label: each.name}));
    const inKind = [{value: 'goods', label: t('ledger.goods')}];
    if (can('letBalanceGo') && (owed > 0 || means === 'discount'))
      inKind.push({value: 'discount', label: t('ledger.discount')});
    if (!editing) return [...money, ...inKind];
    return editing.reason === null ? money : inKind;
  }

  const wholeBalance = owed > 0 && typedAmount === '' && (
    <TextButton
      label={t('dealings.wholeBalance', {amount: format.amount(owed)})}
      onPress={() =>
        setValue('amount', plainAmount(owed), {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );

  return (
    <>
      <AmountField
        large
        hideLabel
        autoFocus={autoFocus}
        control={control}
        name="amount"
        label={t('common.amount')}
        after={wholeBalance}
      />
      <ChoiceField
        hideLabel
        control={control}
        name="means"
        label={t('dealings.means')}
        choices={meansOffered()}
      />
      {means === 'goods' && (
        <LineField
          hideLabel
          control={control}
          name="goods"
          label={t('dealings.goods')}
          placeholder={t('dealings.goods')}
          hint={t('dealings.goodsHint')}
        />
      )}
      {wallet && (wallet.kind !== 'cash' || Boolean(editing?.billNo)) && (
        <LineField
          hideLabel
          control={control}
          name="reference"
          label={t('dealings.reference')}
          placeholder={t('dealings.reference')}
          autoCapitalize="characters"
        />
      )}
      <DayAndNoteFields control={control} />
      {party && <BeforeOpeningNotice party={party} date={date} />}
      {party && !hideBalance && (
        <DealingBalance control={control} name={party.name} balance={balance} />
      )}
    </>
  );
}
