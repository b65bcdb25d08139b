import {zodResolver} from '@hookform/resolvers/zod';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {useSaveEntry} from '@/components/ledger/useSaveEntry';
import {amountField} from '@domain/fields';
import {AmountField} from '@/components/form/fields';
import {DayAndNoteFields} from '@/components/ledger/DayAndNoteFields';
import {WalletField} from '@/components/ledger/WalletField';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {showDone} from '@/store/toast';
import {
  transferFormSchema,
  typedTransfer,
  type TransferFields,
} from '../cashForms';
import {WalletsAfter} from '../components/WalletsAfter';
import {
  WalletsLoadedSheet,
  type CashFormProps,
} from '../components/WalletsLoadedSheet';

/** Money moved from one wallet to another, new or edited. */
export function TransferSheet({
  route,
  navigation,
}: ScreenProps<'Transfer'>): ReactNode {
  const t = useWords();
  const can = useCan();
  const needsSecondWallet = (
    <Sheet title={t('ledger.transfer')} onClose={navigation.goBack}>
      <Blank
        icon={ArrowLeftRight}
        title={t('cashbook.oneWalletTitle')}
        message={t('cashbook.oneWalletBody')}>
        {can('manageWallets') && (
          <Button
            icon={Plus}
            label={t('cashbook.addWallet')}
            onPress={() => navigation.replace('WalletForm')}
          />
        )}
      </Blank>
    </Sheet>
  );
  return (
    <WalletsLoadedSheet editedId={route.params?.entryId}>
      {props =>
        props.wallets.length < 2 ? (
          needsSecondWallet
        ) : (
          <TransferForm {...props} />
        )
      }
    </WalletsLoadedSheet>
  );
}

function TransferForm({
  entryId,
  editing,
  wallets,
  onClose,
}: CashFormProps): ReactNode {
  const t = useWords();
  const {today, format} = useOpenShop();
  const saveEntry = useSaveEntry();
  const {control, handleSubmit, formState, setValue} = useForm({
    resolver: zodResolver(transferFormSchema(today)),
    defaultValues: typedTransfer(wallets, today, editing),
  });
  const [typedAmount, from, to] = useWatch({
    control,
    name: ['amount', 'walletId', 'toWalletId'],
  });
  const moved = amountField.safeParse(typedAmount).data ?? 0;

  const saving = useTask(async ({amount, ...fields}: TransferFields) => {
    await saveEntry({
      ...fields,
      id: entryId,
      kind: 'transfer',
      total: amount,
      paid: amount,
    });
    showDone(t('cashbook.saved', {amount: format.money(amount)}));
    onClose();
  });

  // Choosing the other side's wallet swaps the two, so they are never the same.
  return (
    <Sheet
      title={t('ledger.transfer')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <SaveButton busy={saving.busy} onPress={handleSubmit(saving.run)} />
      }>
      <AmountField
        large
        hideLabel
        autoFocus={!editing}
        control={control}
        name="amount"
        label={t('common.amount')}
      />
      <WalletField
        control={control}
        name="walletId"
        label={t('cashbook.from')}
        wallets={wallets}
        onChosen={id => id === to && setValue('toWalletId', from)}
      />
      <WalletField
        control={control}
        name="toWalletId"
        label={t('cashbook.to')}
        wallets={wallets}
        onChosen={id => id === from && setValue('walletId', to)}
      />
      <DayAndNoteFields control={control} />
      <WalletsAfter wallets={wallets} changes={{[from]: -moved, [to]: moved}} />
    </Sheet>
  );
}
