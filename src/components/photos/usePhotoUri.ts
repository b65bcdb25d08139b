import {useQuery} from '@tanstack/react-query';

import {BOOKS_KEY} from '@/hooks/useRead';
import {useServices} from '@/hooks/useServices';

/** What an `Image` needs to show a stored photo. Null while the file is not on this phone. */
export function usePhotoUri(storagePath: string | null): string | null {
  const {photoFiles} = useServices();
  const {data} = useQuery({
    queryKey: [BOOKS_KEY, 'photo', storagePath],
    queryFn: () => (storagePath ? photoFiles.uriOf(storagePath) : null),
  });
  return data ?? null;
}
