import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {useSaveEntry} from '@/components/ledger/useSaveEntry';
import {useFormat} from '@/hooks/useBooks';
import {cashCorrection} from '@domain/cashCount';
import {amountOrZeroField} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {defaultWallet} from '@domain/wallets';
import {Refusal} from '@i18n/refusal';
import {AmountField} from '@/components/form/fields';
import {CountOutcome} from '@/components/ledger/CountOutcome';
import {WalletField} from '@/components/ledger/WalletField';
import {Sheet} from '@/components/ui/Sheet';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone} from '@/store/toast';
import {cashCountSchema, type CashCountFields} from '../cashForms';
import {
  WalletsLoadedSheet,
  type CashFormProps,
} from '../components/WalletsLoadedSheet';

/** Checks the drawer against the book, and saves any difference as cash in or out. */
export function CountCashSheet(): ReactNode {
  return (
    <WalletsLoadedSheet>
      {props => <CountCashForm {...props} />}
    </WalletsLoadedSheet>
  );
}

function CountCashForm({entryId, wallets, onClose}: CashFormProps): ReactNode {
  const t = useWords();
  const format = useFormat();
  const saveEntry = useSaveEntry();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(cashCountSchema),
    defaultValues: {counted: '', walletId: defaultWallet(wallets)?.id ?? ''},
  });
  const [typed, walletId] = useWatch({control, name: ['counted', 'walletId']});
  const balance = wallets.find(wallet => wallet.id === walletId)?.balance ?? 0;

  const saving = useTask(async ({counted}: CashCountFields) => {
    const correction = cashCorrection(balance, counted);
    if (correction) {
      if (correction.total > LIMITS.amount)
        throw new Refusal('cashbook.differenceTooLarge');
      const note = t(
        correction.kind === 'payment_in'
          ? 'cashbook.extraNote'
          : 'cashbook.shortNote',
      );
      await saveEntry({...correction, id: entryId, walletId, note});
    }
    showDone(t(correction ? 'cashbook.differenceSaved' : 'cashbook.tallies'));
    onClose();
  });

  return (
    <Sheet
      title={t('cashbook.countCash')}
      unsaved={typed !== ''}
      onClose={onClose}
      footer={
        <SaveButton busy={saving.busy} onPress={handleSubmit(saving.run)} />
      }>
      {wallets.length > 1 && (
        <WalletField
          hideLabel
          control={control}
          name="walletId"
          label={t('common.wallet')}
          wallets={wallets}
        />
      )}
      <AmountField
        large
        autoFocus
        control={control}
        name="counted"
        label={t('cashbook.counted')}
        hint={t('cashbook.countHint')}
      />
      <CountOutcome
        inBook={balance}
        counted={amountOrZeroField.safeParse(typed).data}
        write={format.money}
      />
    </Sheet>
  );
}
