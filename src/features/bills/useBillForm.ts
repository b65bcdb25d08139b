import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type FieldErrors} from 'react-hook-form';

import {saveUnlessRepeat} from '@/components/ledger/saveUnlessRepeat';
import {useEntryId} from '@/components/ledger/useEntryId';
import {PARTY_TYPE_OF} from '@domain/bills';
import {useOpenShop} from '@/hooks/useBooks';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {showDone} from '@/store/toast';
import {billEntries} from './billEntries';
import {figuresOf, type Bill, type BillForm, type TypedBill} from './billForm';
import {billSchema} from './billSchema';

interface Handlers {
  onSaved(entryId: string): void;
  /** Part is unpaid, and the user agreed to say by whom. */
  onPartyNeeded(): void;
}

/** A bill's form, and the saving of it. */
export function useBillForm(
  start: TypedBill,
  {onSaved, onPartyNeeded}: Handlers,
): {form: BillForm; saving: Task<[]>} {
  const t = useWords();
  const {books, today, format} = useOpenShop();
  const paymentId = useEntryId();
  const form = useForm({
    resolver: zodResolver(billSchema(today)),
    defaultValues: start,
  });

  async function save(bill: Bill): Promise<void> {
    const entries = await billEntries(books, bill, paymentId);
    if (!(await saveUnlessRepeat(books, entries, t))) return;

    const {id, total} = bill.fields;
    showDone(
      format.parts(
        t(`bills.saved_${start.kind}`, {amount: format.money(total)}),
        bill.change > 0 &&
          t('bills.changeIs', {amount: format.money(bill.change)}),
      ),
    );
    onSaved(id);
  }

  async function askForParty(errors: FieldErrors<TypedBill>): Promise<void> {
    if (!errors.partyId) return;
    const bill = form.getValues();
    const agreed = await ask({
      title: t('bills.amountUnpaid', {
        amount: format.money(figuresOf(bill).unpaid),
      }),
      message: t(`bills.partyNeeded_${bill.kind}`),
      yes: t(`bills.choose_${PARTY_TYPE_OF[bill.kind]}`),
    });
    if (agreed) onPartyNeeded();
  }

  return {form, saving: useTask(() => form.handleSubmit(save, askForParty)())};
}

/** Changes fields that have no input of their own. One field can mend another's error, so all are checked again. */
export function changeBill(form: BillForm, fields: Partial<TypedBill>): void {
  for (const [name, value] of Object.entries(fields))
    form.setValue(name as keyof TypedBill, value, {shouldDirty: true});
  if (form.formState.isSubmitted) form.trigger();
}
