import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type {PropsWithChildren, ReactNode} from 'react';
import {Image, Pressable, View} from 'react-native';

import type {Attachment} from '@domain/records';
import {useWords} from '@/hooks/useWords';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {usePhotoUri} from './usePhotoUri';

export const TILES_IN_ROW = 3;

export function PhotoGrid({children}: PropsWithChildren): ReactNode {
  return <View className="-mx-1 flex-row flex-wrap gap-y-2">{children}</View>;
}

interface Props extends PropsWithChildren {
  photo: Attachment;
  /** What a screen reader says. */
  name: string;
}

/** A small photo in a `PhotoGrid`, which opens full-screen. Children go under it. */
export function PhotoTile({photo, name, children}: Props): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  const uri = usePhotoUri(photo.storagePath);
  return (
    <Pressable
      role="button"
      aria-label={uri ? name : `${t('photos.notHere')}: ${name}`}
      onPress={() => navigate('Photo', {attachmentId: photo.id})}
      className="w-1/3 px-1 active:opacity-70">
      <View className="grow overflow-hidden rounded-xl border border-border bg-white">
        <View className="aspect-square items-center justify-center gap-1 bg-pressed">
          {uri ? (
            <Image
              source={{uri}}
              resizeMethod="resize"
              style={{width: '100%', height: '100%'}}
            />
          ) : (
            <>
              <Icon glyph={CloudDownload} tone="label" />
              <Text size="tag" tone="label" className="px-2 text-center">
                {t('photos.notHere')}
              </Text>
            </>
          )}
        </View>
        {children}
      </View>
    </Pressable>
  );
}
