import {useState} from 'react';

import {useBooks} from '@/hooks/useBooks';

/** The id that a form saves under: the edited entry's, or one new id, so that saving twice adds one entry. */
export function useEntryId(editedId?: string): string {
  const {newId} = useBooks();
  const [freshId] = useState(newId);
  return editedId ?? freshId;
}
