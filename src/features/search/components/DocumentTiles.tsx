import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {EntryPhoto} from '@domain/attachments';
import {entryFigure, entrySubject} from '@i18n/describe';
import {PhotoGrid, PhotoTile} from '@/components/photos/PhotoTile';
import {Figure} from '@/components/ui/Figure';
import {Text} from '@/components/ui/Text';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

/** A line of photos, each over its entry's party, amount and day. */
export function DocumentTiles({photos}: {photos: EntryPhoto[]}): ReactNode {
  const t = useWords();
  const format = useFormat();
  return (
    <PhotoGrid>
      {photos.map(photo => {
        const subject = entrySubject(photo.entry, t);
        const figure = entryFigure(photo.entry, format);
        const day = format.day(photo.entry.date);
        return (
          <PhotoTile
            key={photo.id}
            photo={photo}
            name={format.parts(subject, figure, day)}>
            <View className="grow px-1.5 py-1.5">
              <Text size="tab" tone="label" numberOfLines={2} className="grow">
                {subject}
              </Text>
              <Figure size="label">{figure}</Figure>
              <Text size="tab" tone="muted">
                {day}
              </Text>
            </View>
          </PhotoTile>
        );
      })}
    </PhotoGrid>
  );
}
