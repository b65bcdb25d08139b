import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {useSaveEntry} from '@/components/ledger/useSaveEntry';
import {entryWith} from '@/data/entries';
import {quantityOrZeroField} from '@domain/fields';
import {plainQuantity} from '@domain/quantity';
import type {Entry, Item} from '@domain/records';
import {LineField, QuantityField} from '@/components/form/fields';
import {CountOutcome} from '@/components/ledger/CountOutcome';
import {DayAndNoteFields} from '@/components/ledger/DayAndNoteFields';
import {useEntryId} from '@/components/ledger/useEntryId';
import {Notice} from '@/components/ui/Notice';
import {LoadedSheet, Sheet} from '@/components/ui/Sheet';
import {TextButton} from '@/components/ui/TextButton';
import {readCountContext} from '@/data/items';
import {readQtyBeforeCount} from '@/data/stockHistory';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {showDone} from '@/store/toast';
import {ChooseItemSheet} from '../components/ChooseItemSheet';
import {countFormSchema, type CountFields} from '../stockForms';

/** A count of what is on the shelf, new or edited. */
export function StockCountSheet({
  route: {params},
  navigation,
}: ScreenProps<'StockCount'>): ReactNode {
  const isNew = 'itemId' in params;
  const entryId = useEntryId(isNew ? undefined : params.entryId);
  const [itemId, setItemId] = useState(isNew ? params.itemId : undefined);
  const reading = useRead(
    ['stockCount', entryId, itemId],
    books => readCountContext(books, entryId, itemId),
    {keepPrevious: true},
  );
  return (
    <LoadedSheet reading={reading} onClose={navigation.goBack}>
      {({item, entry}) => (
        <CountForm
          item={item}
          entryId={entryId}
          editing={isNew ? undefined : entry}
          onMove={setItemId}
          onClose={navigation.goBack}
        />
      )}
    </LoadedSheet>
  );
}

interface FormProps {
  item: Item;
  entryId: string;
  editing?: Entry;
  onMove(itemId: string): void;
  onClose(): void;
}

function CountForm({
  item,
  entryId,
  editing,
  onMove,
  onClose,
}: FormProps): ReactNode {
  const t = useWords();
  const {books, today, format} = useOpenShop();
  const saveEntry = useSaveEntry();
  const [moving, setMoving] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(countFormSchema(today)),
    defaultValues: editing
      ? {
          qty: plainQuantity(editing.lines[0].qty),
          date: editing.date,
          note: editing.note,
        }
      : {qty: '', date: today, note: ''},
  });
  const [typedQty, chosenDate] = useWatch({control, name: ['qty', 'date']});

  // A new count is of the shelf as it is now, even if the form was opened before midnight.
  const date = editing ? chosenDate : today;
  const count = {id: entryId, kind: 'stock_count', date} as const;
  const {data: inBook} = useRead(
    ['qtyBeforeCount', entryId, item.id, date],
    async () =>
      readQtyBeforeCount(books, item.id, await entryWith(books, count)),
    {keepPrevious: true},
  );

  const saving = useTask(async ({qty, note}: CountFields) => {
    const line = {
      id: editing?.lines[0].id ?? books.newId(),
      itemId: item.id,
      description: item.name,
      qty,
      unitPrice: 0,
      lineTotal: 0,
    };
    await saveEntry({...count, note, lines: [line]});
    showDone(
      t('items.counted', {
        name: item.name,
        quantity: format.quantity(qty, item.unit),
      }),
    );
    onClose();
  });

  function moveTo(itemId: string): void {
    setMoving(false);
    onMove(itemId);
  }

  const isMoved = editing !== undefined && editing.lines[0].itemId !== item.id;
  return (
    <>
      <Sheet
        title={t('items.countTitle', {name: item.name})}
        unsaved={formState.isDirty || isMoved}
        onClose={onClose}
        footer={
          <SaveButton busy={saving.busy} onPress={handleSubmit(saving.run)} />
        }>
        {!editing && <Notice wash="late" text={t('items.countAdvice')} />}
        <QuantityField
          large
          autoFocus={!editing}
          control={control}
          name="qty"
          label={t('items.onShelf')}
          unit={item.unit}
        />
        {editing ? (
          <DayAndNoteFields control={control} />
        ) : (
          <LineField
            hideLabel
            control={control}
            name="note"
            label={t('dealings.privateNote')}
            placeholder={t('items.countNote')}
          />
        )}
        {inBook !== undefined && (
          <CountOutcome
            inBook={inBook}
            counted={quantityOrZeroField.safeParse(typedQty).data}
            write={qty => format.quantity(qty, item.unit)}
          />
        )}
        {editing && (
          <TextButton
            label={t('items.changeItem')}
            onPress={() => setMoving(true)}
          />
        )}
      </Sheet>
      {moving && (
        <ChooseItemSheet onPick={moveTo} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
