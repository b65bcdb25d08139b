import ListPlus from 'lucide-react-native/icons/list-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {SaveButton} from '@/components/form/SaveButton';
import {plainAmount} from '@domain/money';
import type {Wallet} from '@domain/records';
import {AmountField} from '@/components/form/fields';
import {PartyPicker} from '@/components/ledger/PartyPicker';
import {WalletField} from '@/components/ledger/WalletField';
import {LoadedSheet, Sheet} from '@/components/ui/Sheet';
import {TextButton} from '@/components/ui/TextButton';
import {listWallets} from '@/data/wallets';
import {useBooks} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {NewBillParams, ScreenProps} from '@/navigation/routes';
import {blankBill, figuresOf, isBegun} from '../billForm';
import {BillOutcome} from '../components/BillOutcome';
import {useBillForm} from '../useBillForm';

/** A cash sale that is only an amount. */
export function WalkInSheet({
  navigation,
}: ScreenProps<'WalkInSale'>): ReactNode {
  const reading = useRead(['wallets'], listWallets);
  return (
    <LoadedSheet reading={reading} onClose={navigation.goBack}>
      {wallets => (
        <WalkInForm
          wallets={wallets}
          onFullBill={params => navigation.replace('BillEditor', params)}
          onClose={() => navigation.goBack()}
        />
      )}
    </LoadedSheet>
  );
}

interface FormProps {
  wallets: Wallet[];
  onFullBill(params: NewBillParams): void;
  onClose(): void;
}

function WalkInForm({wallets, onFullBill, onClose}: FormProps): ReactNode {
  const t = useWords();
  const {newId} = useBooks();
  const [blank] = useState(() => blankBill(newId(), 'sale', wallets));
  const [picking, setPicking] = useState(false);
  const {form, saving} = useBillForm(blank, {
    onSaved: onClose,
    onPartyNeeded: () => setPicking(true),
  });
  const bill = form.watch();
  const {total, unpaid, change} = figuresOf(bill);

  function goOn(partyId?: string): void {
    const {amount, paid, walletId} = bill;
    onFullBill({
      kind: 'sale',
      partyId,
      typed: {amount, paid, walletId},
    });
  }

  return (
    <>
      <Sheet
        title={t('ledger.walkInSale')}
        unsaved={isBegun(bill)}
        onClose={onClose}
        footer={<SaveButton busy={saving.busy} onPress={saving.run} />}>
        {/* Side by side, so that Save stays above a small phone's keyboard. */}
        <View className="flex-row gap-3">
          <View className="flex-1">
            <AmountField
              large
              autoFocus
              control={form.control}
              name="amount"
              label={t('common.amount')}
            />
          </View>
          <View className="flex-1">
            <AmountField
              large
              control={form.control}
              name="paid"
              label={t('bills.paid')}
              placeholder={plainAmount(total)}
            />
          </View>
        </View>
        <WalletField
          hideLabel
          control={form.control}
          name="walletId"
          label={t('common.wallet')}
          wallets={wallets}
        />
        {total > 0 && (unpaid > 0 || change > 0) && (
          <BillOutcome bill={bill} wallets={wallets} />
        )}
        <View className="flex-row flex-wrap justify-around gap-x-4">
          <TextButton
            icon={ListPlus}
            label={t('bills.addItems')}
            onPress={() => goOn()}
          />
          <TextButton
            icon={UserRound}
            label={t('bills.choose_customer')}
            onPress={() => setPicking(true)}
          />
        </View>
      </Sheet>
      {picking && (
        <PartyPicker
          type="customer"
          onPick={goOn}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
