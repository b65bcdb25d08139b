import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {saveUnlessRepeat} from '@/components/ledger/saveUnlessRepeat';
import {useEntryId} from '@/components/ledger/useEntryId';
import {newAttachment} from '@/data/attachments';
import {newEntry} from '@/data/blanks';
import {useOpenShop} from '@/hooks/useBooks';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone} from '@/store/toast';
import type {UnsavedChange} from '@domain/records';
import {scanSchema, type Scan, type TypedScan} from './scanForm';

/** The screen that takes the scanner's place. */
export type AfterSave = 'Entry' | 'BillEditor';

interface ScanForm {
  form: UseFormReturn<TypedScan, unknown, Scan>;
  saving: Task<[Scan, AfterSave]>;
}

export function useScanForm(blank: TypedScan, storagePath: string): ScanForm {
  const t = useWords();
  const navigation = useNavigation();
  const {books, today, format} = useOpenShop();
  const entryId = useEntryId();
  const photoId = useEntryId();
  const allowLeaving = useLeaveGuard(true);
  const form = useForm<TypedScan, unknown, Scan>({
    defaultValues: blank,
    resolver: (typed, ...rest) =>
      zodResolver(scanSchema(typed, today))(typed, ...rest),
  });

  const saving = useTask(async ({paper, fields}: Scan, next: AfterSave) => {
    const entry = newEntry(books, {...fields, id: entryId, source: 'scan'});
    const photo = newAttachment(books, {entryId, storagePath, kind: paper});
    const changes: UnsavedChange[] = [
      {table: 'entries', record: entry},
      {table: 'attachments', record: {...photo, id: photoId}},
    ];
    if (!(await saveUnlessRepeat(books, changes, t))) return;
    showDone(t('scanner.saved', {amount: format.money(entry.total)}));
    allowLeaving();
    navigation.dispatch(StackActions.replace(next, {entryId}));
  });

  return {form, saving};
}
