import {entryWith, type EntryFields} from '@/data/entries';
import {useBooks} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {saveUnlessRepeat} from './saveUnlessRepeat';

/** `saveUnlessRepeat`, for a form that writes or edits one entry. */
export function useSaveEntry(): (fields: EntryFields) => Promise<boolean> {
  const t = useWords();
  const books = useBooks();
  return async fields => {
    const record = await entryWith(books, fields);
    return saveUnlessRepeat(books, [{table: 'entries', record}], t);
  };
}
