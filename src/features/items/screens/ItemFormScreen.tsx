import {useState, type ReactNode} from 'react';

import {LoadedScreen} from '@/components/ui/Screen';
import {newItem} from '@/data/blanks';
import {readItem} from '@/data/items';
import {useBooks} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import type {ScreenProps} from '@/navigation/routes';
import {ItemForm} from '../components/ItemForm';

export function ItemFormScreen({
  route: {params},
  navigation,
}: ScreenProps<'ItemForm'>): ReactNode {
  return params ? (
    <EditItem itemId={params.itemId} onSaved={navigation.goBack} />
  ) : (
    <AddItem onSaved={navigation.goBack} />
  );
}

function EditItem({
  itemId,
  onSaved,
}: {
  itemId: string;
  onSaved(): void;
}): ReactNode {
  const reading = useRead(['item', itemId], books => readItem(books, itemId));
  return (
    <LoadedScreen reading={reading}>
      {item => <ItemForm item={item} onSaved={onSaved} />}
    </LoadedScreen>
  );
}

function AddItem({onSaved}: {onSaved(): void}): ReactNode {
  const books = useBooks();
  const [item, setItem] = useState(() => newItem(books, {name: ''}));
  return (
    <ItemForm
      key={item.id}
      item={item}
      onSaved={onSaved}
      onAnother={() => setItem(newItem(books, {name: ''}))}
    />
  );
}
