import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {entryFigure, entrySubject, entryTitle} from '@i18n/describe';
import {usePhotoSharing} from '@/components/photos/usePhotoSharing';
import {usePhotoUri} from '@/components/photos/usePhotoUri';
import {ZoomablePhoto} from '@/components/photos/ZoomablePhoto';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {readEntryPhoto} from '@/data/attachments';
import {useFormat} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';

/** One photo, as large as the screen allows. */
export function PhotoScreen({
  route: {
    params: {attachmentId},
  },
  navigation,
}: ScreenProps<'Photo'>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const sharing = usePhotoSharing();
  const reading = useRead(['entryPhoto', attachmentId], books =>
    readEntryPhoto(books, attachmentId),
  );
  const uri = usePhotoUri(reading.data?.storagePath ?? null);

  return (
    <LoadedScreen reading={reading}>
      {photo => (
        <Screen
          fixed
          title={entrySubject(photo.entry, t)}
          subtitle={format.parts(
            photo.entry.status === 'void' && t('ledger.void'),
            entryTitle(photo.entry, t),
            entryFigure(photo.entry, format),
            format.day(photo.entry.date),
          )}
          footer={
            <View className="flex-row gap-2">
              <Button
                grow
                look="secondary"
                label={t('photos.openEntry')}
                onPress={() =>
                  navigation.popTo('Entry', {entryId: photo.entryId})
                }
              />
              <Button
                grow
                icon={Share2}
                label={t('photos.share')}
                busy={sharing.busy}
                disabled={uri === null}
                onPress={() => sharing.run([photo])}
              />
            </View>
          }>
          {uri === null ? (
            <View className="px-5">
              <Blank
                icon={CloudDownload}
                title={t('photos.notHere')}
                message={t('photos.notHereBody')}
              />
            </View>
          ) : (
            <View className="flex-1 bg-ink">
              <ZoomablePhoto uri={uri} />
              <Text size="caption" tone="faint" className="py-2 text-center">
                {t('photos.zoomHint')}
              </Text>
            </View>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
