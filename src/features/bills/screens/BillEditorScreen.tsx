import type {ReactNode} from 'react';

import {LoadedScreen} from '@/components/ui/Screen';
import {readNextBillNo} from '@/data/billNumbers';
import {listUsualItemsFirst} from '@/data/usualItems';
import {useRead} from '@/hooks/useRead';
import type {ScreenProps} from '@/navigation/routes';
import {BillEditor} from '../components/BillEditor';
import {openBill} from '../openBill';

/** A sale or a purchase, new or edited. */
export function BillEditorScreen({
  route: {key, params},
  navigation,
}: ScreenProps<'BillEditor'>): ReactNode {
  const reading = useRead(['billEditor', key], async books => {
    const opened = await openBill(books, params);
    return {
      opened,
      items: await listUsualItemsFirst(books, opened.bill.kind),
      nextBillNo: await readNextBillNo(books),
    };
  });

  function showBill(entryId: string): void {
    if ('entryId' in params) navigation.popTo('Entry', {entryId});
    else navigation.replace('Entry', {entryId});
  }

  return (
    <LoadedScreen reading={reading}>
      {data => (
        <BillEditor
          {...data}
          openedFor={'partyId' in params ? params.partyId : undefined}
          onSaved={showBill}
        />
      )}
    </LoadedScreen>
  );
}
