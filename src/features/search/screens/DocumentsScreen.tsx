import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {papersFor} from '@domain/attachments';
import {TILES_IN_ROW} from '@/components/photos/PhotoTile';
import {usePhotoSharing} from '@/components/photos/usePhotoSharing';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {List} from '@/components/ui/List';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {TextButton} from '@/components/ui/TextButton';
import {listDocuments} from '@/data/attachments';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {ChoiceFilter} from '../components/ChoiceFilter';
import {DocumentTiles} from '../components/DocumentTiles';
import {
  documentRows,
  partiesWithPhotos,
  type DocumentRow,
} from '../documentRows';

/** The shop's photographed papers, by month and by supplier, to hand to an accountant. */
export function DocumentsScreen({
  navigation,
}: ScreenProps<'Documents'>): ReactNode {
  const t = useWords();
  const {member, format} = useOpenShop();
  const sharing = usePhotoSharing();
  const [partyId, setPartyId] = useState<string>();
  const reading = useRead(['documents'], listDocuments);
  const all = reading.data ?? [];
  const parties = partiesWithPhotos(all);
  const party = parties.find(each => each.id === partyId);
  const shown = party
    ? all.filter(photo => photo.entry.partyId === party.id)
    : all;

  function renderRow(row: DocumentRow): ReactNode {
    if (row.is === 'tiles') return <DocumentTiles photos={row.photos} />;
    const month = format.month(row.day);
    return (
      <SectionTitle title={month}>
        <TextButton
          icon={Share2}
          label={t('photos.share')}
          name={t('search.shareMonth', {month})}
          onPress={() => sharing.run(row.photos)}
        />
      </SectionTitle>
    );
  }

  return (
    <Screen
      fixed
      title={t('search.documents')}
      subtitle={
        shown.length > 0 ? t('photos.count', {count: shown.length}) : undefined
      }
      footer={
        party && (
          <Button
            icon={Share2}
            label={t('search.shareAll', {count: shown.length})}
            busy={sharing.busy}
            onPress={() => sharing.run(shown)}
          />
        )
      }>
      {parties.length > 0 && (
        <View className="flex-row px-5">
          <ChoiceFilter
            title={t('search.whose')}
            anyLabel={t('search.everyone')}
            choices={parties.map(
              ({id, name, isSupplier, twinPhone, count}) => ({
                value: id,
                label: name,
                detail: format.parts(
                  t(isSupplier ? 'ledger.supplier' : 'ledger.customer'),
                  twinPhone && format.phone(twinPhone),
                  t('photos.count', {count}),
                ),
              }),
            )}
            value={partyId}
            onChange={setPartyId}
          />
        </View>
      )}
      <List
        key={partyId}
        reading={reading}
        rows={reading.data && documentRows(shown, TILES_IN_ROW)}
        keyOf={row => row.key}
        renderRow={renderRow}
        empty={
          <Blank
            icon={Images}
            title={t('search.noDocumentsTitle')}
            message={t('search.noDocumentsBody')}>
            {papersFor(member).length > 0 && (
              <Button
                icon={ScanLine}
                label={t('home.scan')}
                onPress={() => navigation.navigate('Scan')}
              />
            )}
          </Blank>
        }
      />
    </Screen>
  );
}
