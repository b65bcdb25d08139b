import type {EntryPhoto} from '@domain/attachments';
import {Refusal} from '@i18n/refusal';
import {useServices} from '@/hooks/useServices';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {showFailure} from '@/store/toast';
import {photoNames} from './photoNames';

/** Hands photos to the share sheet. It leaves none out without asking. */
export function usePhotoSharing(): Task<[EntryPhoto[]]> {
  const t = useWords();
  const {photoFiles, sharing} = useServices();

  async function share(photos: EntryPhoto[]): Promise<void> {
    const names = photoNames(photos, t);
    const uris = await Promise.all(
      photos.map(photo => photoFiles.uriOf(photo.storagePath)),
    );
    const files = uris.flatMap((uri, at) =>
      uri ? [{uri, name: names[at]}] : [],
    );
    if (files.length === 0) throw new Refusal('photos.noneHere');

    const count = photos.length - files.length;
    const agreed =
      count === 0 ||
      (await ask({
        title: t('photos.missing', {count}),
        yes: t('photos.shareRest'),
      }));
    if (agreed) await sharing.photos(files);
  }

  return useTask(share, error => showFailure(error, 'photos.shareFailed'));
}
