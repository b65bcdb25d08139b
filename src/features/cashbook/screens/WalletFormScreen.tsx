import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {WALLET_KINDS, type Wallet, type WalletKind} from '@domain/records';
import {FieldFrame} from '@/components/form/FieldFrame';
import {AmountField, LineField} from '@/components/form/fields';
import {Chips} from '@/components/ui/Chips';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {newWallet} from '@/data/blanks';
import {save} from '@/data/save';
import {listWallets} from '@/data/wallets';
import {useBooks} from '@/hooks/useBooks';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useRead} from '@/hooks/useRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {showDone} from '@/store/toast';
import {typedWallet, walletFormSchema, type WalletFields} from '../walletForm';
import {KIND_LOOKS} from '../walletKinds';

export function WalletFormScreen({
  route,
  navigation,
}: ScreenProps<'WalletForm'>): ReactNode {
  const walletId = route.params?.walletId;
  const reading = useRead(['wallets'], listWallets);
  return (
    <LoadedScreen reading={reading}>
      {wallets => (
        <WalletForm
          editing={wallets.find(wallet => wallet.id === walletId)}
          others={wallets.filter(wallet => wallet.id !== walletId)}
          onSaved={navigation.goBack}
        />
      )}
    </LoadedScreen>
  );
}

interface FormProps {
  editing?: Wallet;
  others: Wallet[];
  onSaved(): void;
}

function WalletForm({editing, others, onSaved}: FormProps): ReactNode {
  const t = useWords();
  const books = useBooks();
  const nameOf = (kind: WalletKind): string => t(`cashbook.${kind}Kind`);
  const [blank] = useState(() =>
    newWallet(books, {kind: 'bank', name: nameOf('bank')}),
  );
  const wallet = editing ?? blank;
  const {control, handleSubmit, formState, getValues, setValue, clearErrors} =
    useForm({
      resolver: zodResolver(walletFormSchema(others.map(other => other.name))),
      defaultValues: typedWallet(wallet),
    });
  const kind = useWatch({control, name: 'kind'});
  const {payTo} = KIND_LOOKS[kind];
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const saving = useTask(async (fields: WalletFields) => {
    await save(books, 'wallets', {...wallet, ...fields});
    showDone(t('cashbook.walletSaved'));
    allowLeaving();
    onSaved();
  });

  function chooseKind(chosen: WalletKind): void {
    const name = getValues('name').trim();
    const isOwnName = name !== '' && name !== nameOf(kind);
    if (!isOwnName) setValue('name', nameOf(chosen));
    setValue('kind', chosen, {shouldDirty: true});
    clearErrors(['name', 'payTo']);
  }

  return (
    <Screen
      title={t(editing ? 'cashbook.editWallet' : 'cashbook.addWallet')}
      footer={
        <SaveButton busy={saving.busy} onPress={handleSubmit(saving.run)} />
      }>
      <FieldFrame label={t('cashbook.kind')}>
        <Chips
          label={t('cashbook.kind')}
          choices={WALLET_KINDS.map(value => ({value, label: nameOf(value)}))}
          value={kind}
          onChange={chooseKind}
        />
      </FieldFrame>
      <LineField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        typeOver
      />
      <AmountField
        control={control}
        name="openingBalance"
        label={t('cashbook.openingBalance')}
        hint={t(editing ? 'cashbook.savedOpeningHint' : 'cashbook.openingHint')}
      />
      {payTo && (
        <LineField
          alwaysLtr
          control={control}
          name="payTo"
          label={t(payTo.label)}
          inputMode={payTo.inputMode}
          placeholder={t('common.optional')}
          hint={t(kind === 'upi' ? 'cashbook.upiHint' : 'cashbook.payToHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Screen>
  );
}
