import {useQuery} from '@tanstack/react-query';

import {BOOKS_KEY} from '@/hooks/useRead';
import {useServices} from '@/hooks/useServices';

export const PHOTOS_KEY = [BOOKS_KEY, 'photo'];

/** What an `Image` needs to show a stored photo. Null while the file is not on this phone. */
export function usePhotoUri(storagePath: string | null): string | null {
  const {photoFiles} = useServices();
  const {data} = useQuery({
    queryKey: [...PHOTOS_KEY, storagePath],
    queryFn: () => (storagePath ? photoFiles.uriOf(storagePath) : null),
  });
  return data ?? null;
}
