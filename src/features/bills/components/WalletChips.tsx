import type {ReactNode} from 'react';

import type {Wallet} from '@domain/records';
import {ChoiceField} from '@/components/form/fields';
import {useWords} from '@/hooks/useWords';
import type {BillForm} from '../billForm';

export function WalletChips({
  form,
  wallets,
}: {
  form: BillForm;
  wallets: Wallet[];
}): ReactNode {
  const t = useWords();
  return (
    <ChoiceField
      hideLabel
      control={form.control}
      name="walletId"
      label={t('common.wallet')}
      choices={wallets.map(wallet => ({value: wallet.id, label: wallet.name}))}
    />
  );
}
