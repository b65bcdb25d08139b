import type {ReactNode} from 'react';
import {Image, View} from 'react-native';

import {usualPaperOf} from '@domain/attachments';
import type {Entry} from '@domain/records';
import {newAttachment} from '@/data/attachments';
import {save} from '@/data/save';
import {useBooks} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone} from '@/store/toast';
import {SaveButton} from '../form/SaveButton';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {PAPER_SIZES} from './keepPhoto';
import {PhotoSources} from './PhotoSources';
import {useFormPhoto} from './useFormPhoto';
import {usePhotoUri} from './usePhotoUri';

interface Props {
  entry: Entry;
  onClose(): void;
}

/** The photo is shown before it is saved, because it then stays in the book for good. */
export function AddPhotoSheet({entry, onClose}: Props): ReactNode {
  const t = useWords();
  const books = useBooks();
  const [kept, setKept] = useFormPhoto();
  const uri = usePhotoUri(kept);

  const saving = useTask(async (storagePath: string) => {
    const kind = usualPaperOf(entry.kind);
    await save(
      books,
      'attachments',
      newAttachment(books, {entryId: entry.id, storagePath, kind}),
    );
    showDone(t('photos.added'));
    onClose();
  });

  return (
    <Sheet title={t('photos.add')} unsaved={kept !== null} onClose={onClose}>
      {kept === null ? (
        <PhotoSources sizes={PAPER_SIZES} onKept={setKept} />
      ) : (
        <>
          <View className="h-80 overflow-hidden rounded-2xl bg-ink">
            {uri !== null && (
              <Image
                aria-label={t('photos.photo')}
                source={{uri}}
                resizeMode="contain"
                style={{flex: 1}}
              />
            )}
          </View>
          <View className="flex-row gap-2">
            <Button
              grow
              look="secondary"
              label={t('photos.retake')}
              onPress={() => setKept(null)}
            />
            <SaveButton
              grow
              busy={saving.busy}
              onPress={() => saving.run(kept)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
