import {useEffect, useState} from 'react';

import {isAttached} from '@/data/attachments';
import {useBooks} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';

/** The storage path of a form's photo. One that is retaken, or left unsaved, has its file deleted. */
export function useFormPhoto(): [
  string | null,
  (storagePath: string | null) => void,
] {
  const books = useBooks();
  const {photoFiles} = useServices();
  const [storagePath, setStoragePath] = useState<string | null>(null);

  useEffect(() => {
    async function deleteIfUnsaved(): Promise<void> {
      if (storagePath !== null && !(await isAttached(books, storagePath)))
        await photoFiles.remove(storagePath);
    }
    return () => {
      // A file that won't go only takes up room.
      deleteIfUnsaved().catch(() => {});
    };
  }, [books, photoFiles, storagePath]);

  return [storagePath, setStoragePath];
}
