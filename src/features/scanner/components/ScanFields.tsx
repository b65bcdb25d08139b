import type {ReactNode} from 'react';
import {View} from 'react-native';

import {WalletField} from '@/components/ledger/WalletField';
import type {Party, Wallet} from '@domain/records';
import {DayField} from '@/components/form/DayField';
import {AmountField, ChoiceField, LineField} from '@/components/form/fields';
import {useWords} from '@/hooks/useWords';
import {
  billKindOf,
  isCashOnly,
  movesWallet,
  type ScanControl,
  type TypedScan,
} from '../scanForm';
import {ScanParty} from './ScanParty';

interface Props {
  control: ScanControl;
  scan: TypedScan;
  party?: Party;
  wallets: Wallet[];
}

/** What is copied from the paper, and the questions that its kind raises. */
export function ScanFields({control, scan, party, wallets}: Props): ReactNode {
  const t = useWords();
  const isBill = billKindOf(scan) !== null;
  return (
    <>
      {!isBill && (
        <>
          <ChoiceField
            control={control}
            name="direction"
            label={t('scanner.direction')}
            choices={[
              {value: 'payment_in', label: t('scanner.cameIn')},
              {value: 'payment_out', label: t('scanner.wentOut')},
            ]}
          />
          <ChoiceField
            control={control}
            name="onAccount"
            label={t('scanner.onAccount')}
            choices={[
              {value: 'yes', label: t('scanner.onAccount_yes')},
              {value: 'no', label: t('scanner.onAccount_no')},
            ]}
          />
        </>
      )}
      {isCashOnly(scan) ? (
        <LineField
          control={control}
          name="note"
          label={t('cashbook.whatFor')}
          placeholder={t(
            scan.direction === 'payment_in'
              ? 'cashbook.inExamples'
              : 'cashbook.outExamples',
          )}
        />
      ) : (
        <ScanParty control={control} scan={scan} party={party} />
      )}
      <AmountField
        large
        control={control}
        name="amount"
        label={t('common.amount')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <LineField
            control={control}
            name="billNo"
            label={t(isBill ? 'entry.billNo' : 'scanner.number')}
            placeholder={t('common.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View className="flex-1">
          <DayField control={control} name="date" label={t('common.date')} />
        </View>
      </View>
      {isBill && (
        <ChoiceField
          hideLabel
          control={control}
          name="terms"
          label={t('scanner.terms')}
          choices={[
            {value: 'credit', label: t('ledger.onCredit')},
            {value: 'paid', label: t('scanner.paidNow')},
          ]}
        />
      )}
      {movesWallet(scan) && (
        <WalletField
          control={control}
          name="walletId"
          label={t('common.wallet')}
          wallets={wallets}
        />
      )}
    </>
  );
}
