import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState, type ReactNode} from 'react';

import {SaveButton} from '@/components/form/SaveButton';
import {PARTY_TYPE_OF} from '@domain/bills';
import {partyEffect} from '@domain/entries';
import {DayInput} from '@/components/form/DayField';
import {FieldFrame} from '@/components/form/FieldFrame';
import {LineField} from '@/components/form/fields';
import {BalanceAfter} from '@/components/ledger/BalanceAfter';
import {BeforeOpeningNotice} from '@/components/ledger/BeforeOpeningNotice';
import {PartyPicker} from '@/components/ledger/PartyPicker';
import {MenuRow} from '@/components/ui/MenuRow';
import {Screen} from '@/components/ui/Screen';
import {TextButton} from '@/components/ui/TextButton';
import {readDealingContext} from '@/data/dealings';
import type {StockedItem} from '@/data/items';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {blankBill, figuresOf, isBegun} from '../billForm';
import type {OpenedBill} from '../openBill';
import {changeBill, useBillForm} from '../useBillForm';
import {useDraft} from '../useDraft';
import {BillLines} from './BillLines';
import {BillOutcome} from './BillOutcome';
import {BillParty} from './BillParty';
import {BillTotals} from './BillTotals';
import {DraftNotice} from './DraftNotice';
import {PaymentFields} from './PaymentFields';

interface Props {
  opened: OpenedBill;
  /** The party whose screen this was opened from. */
  openedFor?: string;
  items: StockedItem[];
  nextBillNo: string;
  onSaved(entryId: string): void;
}

export function BillEditor({
  opened,
  openedFor,
  items,
  nextBillNo,
  onSaved,
}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const {books, today} = useOpenShop();
  const [picking, setPicking] = useState(false);
  const {wallets} = opened;
  const isNew = opened.from !== 'book';

  const {form, saving} = useBillForm(opened.bill, {
    onSaved(entryId) {
      allowLeaving();
      onSaved(entryId);
    },
    onPartyNeeded: () => setPicking(true),
  });
  const {isDirty, errors} = form.formState;
  const allowLeaving = useLeaveGuard(!isNew && isDirty);
  const bill = form.watch();
  const {id, kind, partyId} = bill;
  const date = bill.date ?? today;
  const {total, paid, onAccount} = figuresOf(bill);

  const draft = useDraft(form, opened.from, () => ({
    ...blankBill(books.newId(), kind, wallets),
    partyId: openedFor ?? null,
  }));
  const party = useRead(
    ['billParty', id, partyId],
    async () =>
      partyId === null ? null : readDealingContext(books, id, partyId),
    {keepPrevious: true},
  );
  const account = party.data;

  function pick(picked: string | null): void {
    setPicking(false);
    changeBill(form, {partyId: picked});
  }

  return (
    <Screen
      title={t(isNew ? `bills.new_${kind}` : `bills.edit_${kind}`)}
      subtitle={
        kind === 'sale'
          ? t('ledger.billNo', {number: bill.billNo || nextBillNo})
          : undefined
      }
      actions={
        <DayInput
          pill
          label={t('common.date')}
          value={date}
          onChange={day => changeBill(form, {date: day})}
        />
      }
      footer={
        <>
          <BillOutcome
            bill={bill}
            wallets={wallets}
            partyName={account?.party.name}
          />
          <SaveButton busy={saving.busy} onPress={saving.run} />
        </>
      }>
      {errors.date && (
        <FieldFrame
          hideLabel
          label={t('common.date')}
          error={errors.date.message}
        />
      )}
      {draft.resumed && (
        <DraftNotice onSetAside={draft.setAside} onDiscard={draft.discard} />
      )}
      <BillParty kind={kind} reading={party} onPress={() => setPicking(true)} />
      {account && <BeforeOpeningNotice party={account.party} date={date} />}
      {kind === 'purchase' && (
        <LineField
          control={form.control}
          name="billNo"
          label={t('bills.supplierBillNo')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <BillLines
        key={`lines-${id}`}
        kind={kind}
        lines={bill.lines}
        items={items}
        error={errors.lines?.message}
        onChange={lines => changeBill(form, {lines})}
      />
      <BillTotals key={`totals-${id}`} form={form} bill={bill} />
      <PaymentFields form={form} bill={bill} wallets={wallets} />
      <LineField
        hideLabel
        control={form.control}
        name="note"
        label={t('dealings.privateNote')}
        placeholder={t('dealings.privateNote')}
      />
      {account && total > 0 && can('seePartyBalances') && (
        <BalanceAfter
          name={account.party.name}
          balance={
            account.balance +
            partyEffect({kind, total, paid: paid + onAccount, status: 'active'})
          }
        />
      )}
      {isNew && isBegun(bill) && (
        <TextButton
          icon={Trash}
          tone="error"
          label={t('bills.discardBill')}
          onPress={draft.discard}
        />
      )}
      {picking && (
        <PartyPicker
          type={PARTY_TYPE_OF[kind]}
          onPick={pick}
          onClose={() => setPicking(false)}>
          {partyId !== null && (
            <MenuRow
              icon={UserRoundX}
              label={t(`bills.noParty_${kind}`)}
              onPress={() => pick(null)}
            />
          )}
        </PartyPicker>
      )}
    </Screen>
  );
}
