import {useState, type ReactNode} from 'react';

import type {Attachment} from '@domain/records';
import {useBooks, usePicture} from '../books';
import {Dialog} from './Dialog';

function Photo({storagePath, kind, takenAt}: Attachment): ReactNode {
  const {t, format} = useBooks();
  const {data: picture, isError, refetch} = usePicture(storagePath);
  const [isLarge, setLarge] = useState(false);
  const name = format.parts(t(`scanner.paper_${kind}`), format.moment(takenAt));

  if (isError)
    return (
      <button onClick={() => refetch()}>{t('desktop.photoFailed')}</button>
    );
  if (!picture) return <p className="muted">{t('common.loading')}</p>;
  return (
    <>
      <button className="thumbnail" onClick={() => setLarge(true)}>
        <img src={picture} alt={name} />
      </button>
      {isLarge && (
        <Dialog title={name} onClose={() => setLarge(false)}>
          <img src={picture} alt={name} />
        </Dialog>
      )}
    </>
  );
}

export function Photos({entryId}: {entryId: string}): ReactNode {
  const {t, ledger} = useBooks();
  const photos = ledger.attachments.filter(photo => photo.entryId === entryId);
  if (photos.length === 0) return null;
  return (
    <section className="card">
      <h2>{t('desktop.photos')}</h2>
      <div className="photos">
        {photos.map(photo => (
          <Photo key={photo.id} {...photo} />
        ))}
      </div>
    </section>
  );
}
