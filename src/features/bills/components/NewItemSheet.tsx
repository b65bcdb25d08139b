import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import {confirmNameIsNew} from '@/components/items/confirmNameIsNew';
import {ItemFields} from '@/components/items/ItemFields';
import {itemFormSchema, type ItemBasics} from '@/components/items/itemForm';
import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {newItem} from '@/data/blanks';
import {readItem, type StockedItem} from '@/data/items';
import {save} from '@/data/save';
import {useBooks} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';

interface Props {
  /** What was searched for. */
  name: string;
  onSaved(item: StockedItem): void;
  onClose(): void;
}

/** A new item from only a name, a unit and a price. */
export function NewItemSheet({name, onSaved, onClose}: Props): ReactNode {
  const t = useWords();
  const books = useBooks();
  const [id] = useState(books.newId);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {name, unit: '', salePrice: ''},
  });

  const saving = useTask(async (fields: ItemBasics) => {
    const item = newItem(books, {...fields, id});
    if (!(await confirmNameIsNew(books, item, t))) return;
    await save(books, 'items', item);
    onSaved(await readItem(books, id));
  });

  return (
    <Sheet
      title={t('bills.newItem')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('bills.addToBill')}
          busy={saving.busy}
          onPress={form.handleSubmit(saving.run)}
        />
      }>
      <FormProvider {...form}>
        <ItemFields autoFocus={name === ''} />
      </FormProvider>
    </Sheet>
  );
}
