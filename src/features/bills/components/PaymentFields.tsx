import type {ReactNode} from 'react';

import {plainAmount} from '@domain/money';
import type {Wallet} from '@domain/records';
import {AmountField, ChoiceField} from '@/components/form/fields';
import {WalletField} from '@/components/ledger/WalletField';
import {TextButton} from '@/components/ui/TextButton';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {figuresOf, type BillForm, type TypedBill} from '../billForm';
import {changeBill} from '../useBillForm';

interface Props {
  form: BillForm;
  bill: TypedBill;
  wallets: Wallet[];
}

/** What was handed over, through which wallet, and where any change goes. */
export function PaymentFields({form, bill, wallets}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const format = useFormat();
  const {total, unpaid, change, onAccount} = figuresOf(bill);
  const hasParty = bill.partyId !== null;
  const extra = change + onAccount;

  return (
    <>
      <AmountField
        large
        control={form.control}
        name="paid"
        label={t('bills.paid')}
        value={bill.paidInFull ? plainAmount(total) : bill.paid}
        placeholder={plainAmount(hasParty ? 0 : total)}
        onChangeText={() => changeBill(form, {paidInFull: false})}
        after={
          unpaid > 0 && (
            <TextButton
              label={t('bills.paidInFull')}
              onPress={() => changeBill(form, {paidInFull: true})}
            />
          )
        }
      />
      <WalletField
        hideLabel
        control={form.control}
        name="walletId"
        label={t('common.wallet')}
        wallets={wallets}
      />
      {hasParty &&
        total > 0 &&
        extra > 0 &&
        (can('collect') || onAccount > 0) && (
          <ChoiceField
            control={form.control}
            name="changeGoes"
            label={t('bills.extra', {amount: format.money(extra)})}
            choices={[
              {value: 'back', label: t(`bills.changeBack_${bill.kind}`)},
              {value: 'onAccount', label: t('bills.putOnAccount')},
            ]}
          />
        )}
    </>
  );
}
