import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {useSaveEntry} from '@/components/ledger/useSaveEntry';
import type {Day} from '@domain/days';
import {amountField} from '@domain/fields';
import {DayField} from '@/components/form/DayField';
import {AmountField, LineField} from '@/components/form/fields';
import {PartyPicker} from '@/components/ledger/PartyPicker';
import {WalletField} from '@/components/ledger/WalletField';
import {Sheet} from '@/components/ui/Sheet';
import {TextButton} from '@/components/ui/TextButton';
import {useOpenShop} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {showDone} from '@/store/toast';
import {cashFormSchema, typedCash, type CashFields} from '../cashForms';
import {PartyAfter} from '../components/PartyAfter';
import {WalletsAfter} from '../components/WalletsAfter';
import {
  WalletsLoadedSheet,
  type CashFormProps,
} from '../components/WalletsLoadedSheet';

/** "Cash in" or "Cash out", new or edited. */
export function CashEntrySheet({
  route: {params},
}: ScreenProps<'CashEntry'>): ReactNode {
  const isNew = 'kind' in params;
  return (
    <WalletsLoadedSheet editedId={isNew ? undefined : params.entryId}>
      {props => {
        const kind = isNew ? params.kind : props.editing?.kind;
        return (
          <CashEntryForm
            {...props}
            isIn={kind === 'payment_in'}
            start={isNew ? params : {}}
          />
        );
      }}
    </WalletsLoadedSheet>
  );
}

function CashEntryForm({
  entryId,
  editing,
  wallets,
  isIn,
  start,
  onClose,
}: CashFormProps & {
  isIn: boolean;
  start: {day?: Day; walletId?: string};
}): ReactNode {
  const t = useWords();
  const {today, format} = useOpenShop();
  const saveEntry = useSaveEntry();
  const [partyId, setPartyId] = useState(editing?.partyId ?? null);
  const [pickingParty, setPickingParty] = useState(false);
  const {control, handleSubmit, formState, clearErrors} = useForm({
    resolver: zodResolver(cashFormSchema(today, partyId !== null)),
    defaultValues: {
      ...typedCash(wallets, start.day ?? today, editing),
      ...(start.walletId && {walletId: start.walletId}),
    },
  });
  const [typedAmount, walletId, date] = useWatch({
    control,
    name: ['amount', 'walletId', 'date'],
  });
  const amountSoFar = amountField.safeParse(typedAmount).data ?? 0;
  const change = isIn ? amountSoFar : -amountSoFar;

  const saving = useTask(async ({amount, ...fields}: CashFields) => {
    const isSaved = await saveEntry({
      ...fields,
      id: entryId,
      kind: isIn ? 'payment_in' : 'payment_out',
      partyId,
      total: amount,
      paid: amount,
    });
    if (!isSaved) return;
    showDone(t('cashbook.saved', {amount: format.money(amount)}));
    onClose();
  });

  function takeParty(id: string): void {
    setPickingParty(false);
    setPartyId(id);
    clearErrors('note');
  }

  const isMoved = editing !== undefined && editing.partyId !== partyId;
  return (
    <>
      <Sheet
        title={t(isIn ? 'ledger.cashIn' : 'ledger.cashOut')}
        unsaved={formState.isDirty || isMoved}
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
        <LineField
          control={control}
          name="note"
          label={t('cashbook.whatFor')}
          placeholder={t(isIn ? 'cashbook.inExamples' : 'cashbook.outExamples')}
        />
        <WalletField
          hideLabel
          control={control}
          name="walletId"
          label={t('common.wallet')}
          wallets={wallets}
        />
        <DayField
          hideLabel
          control={control}
          name="date"
          label={t('common.date')}
        />
        {partyId === null ? (
          <WalletsAfter wallets={wallets} changes={{[walletId]: change}} />
        ) : (
          <PartyAfter
            entryId={entryId}
            partyId={partyId}
            date={date}
            effect={-change}
          />
        )}
        {editing && partyId === null && (
          <TextButton
            label={t('cashbook.giveParty')}
            onPress={() => setPickingParty(true)}
          />
        )}
        {partyId !== null && (
          <TextButton
            label={t('cashbook.removeParty')}
            onPress={() => setPartyId(null)}
          />
        )}
      </Sheet>
      {pickingParty && (
        <PartyPicker
          type={isIn ? 'customer' : 'supplier'}
          onPick={takeParty}
          onClose={() => setPickingParty(false)}
        />
      )}
    </>
  );
}
