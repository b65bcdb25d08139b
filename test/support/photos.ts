import {usualPaperOf} from '@domain/attachments';
import {newAttachment} from '@/data/attachments';
import {save} from '@/data/save';

/** Saves a photo's record, with no file behind it. */
export function addPhoto({books}, entry) {
  const photo = newAttachment(books, {
    entryId: entry.id,
    storagePath: `${books.newId()}.jpg`,
    kind: usualPaperOf(entry.kind),
  });
  return save(books, 'attachments', photo);
}
