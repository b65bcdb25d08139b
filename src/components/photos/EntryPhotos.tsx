import Camera from 'lucide-react-native/icons/camera';
import {useState, type ReactNode} from 'react';

import {canCreateEntry} from '@domain/permissions';
import type {Entry} from '@domain/records';
import {readAttachments} from '@/data/attachments';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {RowGroup} from '../ui/Card';
import {Pending} from '../ui/Loaded';
import {MenuRow} from '../ui/MenuRow';
import {SectionTitle} from '../ui/SectionTitle';
import {AddPhotoSheet} from './AddPhotoSheet';
import {PhotoGrid, PhotoTile} from './PhotoTile';

/** An entry's photos. Whoever may write such an entry may add one. */
export function EntryPhotos({entry}: {entry: Entry}): ReactNode {
  const t = useWords();
  const {member} = useOpenShop();
  const [adding, setAdding] = useState(false);
  const reading = useRead(['entryPhotos', entry.id], books =>
    readAttachments(books, [entry.id]),
  );
  if (reading.error) return <Pending reading={reading} />;
  const photos = reading.data?.get(entry.id) ?? [];

  return (
    <>
      {photos.length > 0 && (
        <>
          <SectionTitle title={t('photos.title')} />
          <PhotoGrid>
            {photos.map((photo, at) => (
              <PhotoTile
                key={photo.id}
                photo={photo}
                name={t('photos.open', {number: at + 1})}
              />
            ))}
          </PhotoGrid>
        </>
      )}
      {entry.status === 'active' && canCreateEntry(member, entry) && (
        <RowGroup>
          <MenuRow
            icon={Camera}
            label={t('photos.add')}
            detail={photos.length === 0 ? t('photos.addHint') : undefined}
            onPress={() => setAdding(true)}
          />
        </RowGroup>
      )}
      {adding && (
        <AddPhotoSheet entry={entry} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
