import {StackActions, useNavigation} from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';

import {useSaveEntry} from '@/components/ledger/useSaveEntry';
import {usualPrice} from '@domain/bills';
import {dealingFields} from '@domain/dealings';
import {amountField} from '@domain/fields';
import type {SpokenDraft} from '@domain/voice';
import {DealingBalance} from '@/components/dealing/DealingBalance';
import {DealingFields} from '@/components/dealing/DealingFields';
import type {DatedDealing} from '@/components/dealing/dealingForm';
import {FieldFrame} from '@/components/form/FieldFrame';
import {useEntryId} from '@/components/ledger/useEntryId';
import {Button} from '@/components/ui/Button';
import {Chips} from '@/components/ui/Chips';
import {IconButton} from '@/components/ui/IconButton';
import {Pending} from '@/components/ui/Loaded';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {TextButton} from '@/components/ui/TextButton';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {askToDiscard, useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {NewBillParams} from '@/navigation/routes';
import {showDone} from '@/store/toast';
import {useDraftForm} from '../useDraftForm';
import type {VoiceBook} from '../voiceBook';
import {DraftParty} from './DraftParty';

interface Props {
  book: VoiceBook;
  sentence: string;
  draft: SpokenDraft;
  onRetry(): void;
}

/** What was understood, to be checked and mended. Only Confirm saves it. */
export function DraftStep({book, sentence, draft, onRetry}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const navigation = useNavigation();
  const {books, format} = useOpenShop();
  const entryId = useEntryId();
  const saveEntry = useSaveEntry();
  const release = useLeaveGuard(true);
  const {
    form,
    item,
    partyId,
    account,
    direction,
    chooseParty,
    chooseDirection,
  } = useDraftForm(book, sentence, draft);
  const {isDirty, isSubmitted} = form.formState;
  const party = direction === null ? undefined : account.data?.party;
  const balance = account.data?.balance ?? 0;
  const kind = direction === 'got' ? 'purchase' : 'sale';
  const canBill =
    direction !== null && can(kind === 'sale' ? 'sell' : 'manageStock');

  const saving = useTask(async ({date, note, ...dealing}: DatedDealing) => {
    if (!party) return;
    const fields = {
      ...dealingFields(dealing, books.newId()),
      id: entryId,
      partyId: party.id,
      date,
      note,
    };
    if (!(await saveEntry({...fields, source: 'voice'}))) return;
    showDone(
      t('dealings.saved', {
        amount: format.money(fields.total),
        name: party.name,
      }),
    );
    release();
    navigation.goBack();
  });

  function becomeBill(): void {
    if (!item) return;
    const lineTotal =
      amountField.safeParse(form.getValues('amount')).data ??
      usualPrice(kind, item);
    const bill: NewBillParams = {
      kind,
      partyId: partyId ?? undefined,
      line: {itemId: item.id, lineTotal},
      source: 'voice',
    };
    release();
    navigation.dispatch(StackActions.replace('BillEditor', bill));
  }

  async function retry(): Promise<void> {
    if (!isDirty || (await askToDiscard(t))) onRetry();
  }

  return (
    <Screen
      title={t('voice.draftTitle')}
      subtitle={t('voice.quoted', {sentence})}
      actions={
        <IconButton
          label={t('common.tryAgain')}
          icon={RotateCcw}
          onPress={retry}
        />
      }
      footer={
        <>
          {party && (
            <DealingBalance
              control={form.control}
              name={party.name}
              balance={balance}
            />
          )}
          <Button
            label={t('voice.confirm')}
            busy={saving.busy}
            onPress={form.handleSubmit(saving.run)}
          />
        </>
      }>
      <DraftParty
        party={book.parties.find(each => each.id === partyId)}
        candidates={book.parties.filter(each =>
          draft.candidates.includes(each.id),
        )}
        error={isSubmitted ? 'voice.partyNeeded' : undefined}
        onPick={chooseParty}
      />
      {account.error ? <Pending reading={account} /> : null}
      <FieldFrame
        label={t('dealings.direction')}
        hideLabel={draft.direction !== null}
        error={
          isSubmitted && direction === null
            ? 'voice.directionNeeded'
            : undefined
        }>
        <Chips
          label={t('dealings.direction')}
          choices={[
            {value: 'gave', label: t('ledger.youGave')},
            {value: 'got', label: t('ledger.youGot')},
          ]}
          value={direction}
          onChange={chooseDirection}
        />
      </FieldFrame>
      {item && (
        <Notice
          icon={Package}
          text={t('voice.stockUnchanged', {item: item.name})}>
          {canBill && (
            <TextButton label={t('voice.makeBill')} onPress={becomeBill} />
          )}
        </Notice>
      )}
      <DealingFields
        hideBalance
        form={form}
        party={party}
        balance={balance}
        wallets={book.wallets}
      />
    </Screen>
  );
}
