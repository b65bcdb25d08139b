import {useEffect, useState} from 'react';

import {useBooks} from '@/hooks/useBooks';
import {askToDiscard} from '@/hooks/useLeaveGuard';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showFailure} from '@/store/toast';
import type {BillForm, TypedBill} from './billForm';
import {discardDraft, keepDraft} from './drafts';
import type {OpenedBill} from './openBill';

interface Draft {
  /** The bill on the screen was begun on an earlier visit. */
  resumed: boolean;
  /** Starts another bill, and leaves this one waiting. */
  setAside(): void;
  discard(): void;
}

/** Keeps a new bill on disk as it is written. A bill from the book has no draft. */
export function useDraft(
  form: BillForm,
  from: OpenedBill['from'],
  nextBlank: () => TypedBill,
): Draft {
  const t = useWords();
  const books = useBooks();
  const [resumed, setResumed] = useState(from === 'draft');
  const isNew = from !== 'book';

  useEffect(() => {
    if (!isNew) return;
    function keep(): void {
      keepDraft(books, form.getValues()).catch(showFailure);
    }
    keep();
    return form.subscribe({formState: {values: true}, callback: keep});
  }, [books, form, isNew]);

  function startAnother(): void {
    form.reset(nextBlank());
    setResumed(false);
  }

  const discarding = useTask(async () => {
    if (!(await askToDiscard(t, 'bills.discardTitle'))) return;
    await discardDraft(books, form.getValues('id'));
    startAnother();
  });

  return {resumed, setAside: startAnother, discard: discarding.run};
}
