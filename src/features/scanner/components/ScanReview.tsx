import Camera from 'lucide-react-native/icons/camera';
import ListPlus from 'lucide-react-native/icons/list-plus';
import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {SaveButton} from '@/components/form/SaveButton';
import {papersFor} from '@domain/attachments';
import type {AttachmentKind, Wallet} from '@domain/records';
import {usePhotoUri} from '@/components/photos/usePhotoUri';
import {ZoomablePhoto} from '@/components/photos/ZoomablePhoto';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {Loaded} from '@/components/ui/Loaded';
import {Screen} from '@/components/ui/Screen';
import {TextButton} from '@/components/ui/TextButton';
import {readPartyBalance} from '@/data/parties';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {billKindOf, blankScan} from '../scanForm';
import {useScanForm, type AfterSave} from '../useScanForm';
import {PaperKinds} from './PaperKinds';
import {ScanFields} from './ScanFields';
import {ScanOutcome} from './ScanOutcome';

interface Props {
  storagePath: string;
  wallets: Wallet[];
  onRetake(): void;
}

/** The photo stays in view above, while its kind is chosen and its figures are copied below. */
export function ScanReview({storagePath, wallets, onRetake}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const {member, today} = useOpenShop();
  const uri = usePhotoUri(storagePath);
  const scroller = useRef<ScrollView>(null);
  const papers = papersFor(member);
  const [choosing, setChoosing] = useState(papers.length > 1);
  const {form, saving} = useScanForm(
    blankScan(papers[0], wallets, today),
    storagePath,
  );
  const scan = form.watch();
  const {partyId} = scan;
  // Items are added by editing the saved bill.
  const offersItems = billKindOf(scan) !== null && can('editEntries');
  const reading = useRead(
    ['scanParty', partyId],
    async books =>
      partyId === null ? null : readPartyBalance(books.db, partyId),
    {keepPrevious: true},
  );

  function choose(paper: AttachmentKind): void {
    form.setValue('paper', paper);
    form.clearErrors();
    setChoosing(false);
  }

  function save(next: AfterSave): Promise<void> {
    return form.handleSubmit(
      read => saving.run(read, next),
      errors => {
        // These have no text box whose focus would bring their message into view.
        if (errors.direction || errors.partyId)
          scroller.current?.scrollTo({y: 0});
      },
    )();
  }

  return (
    <Screen
      fixed
      title={t(choosing ? 'home.scan' : `scanner.paper_${scan.paper}`)}
      subtitle={t('scanner.dragHint')}
      actions={
        <IconButton
          icon={Camera}
          label={t('photos.retake')}
          onPress={onRetake}
        />
      }
      footer={
        !choosing && (
          <SaveButton busy={saving.busy} onPress={() => save('Entry')} />
        )
      }>
      <View className="mx-5 mb-2 h-1/3 overflow-hidden rounded-2xl bg-ink">
        {uri !== null && (
          <ZoomablePhoto key={storagePath} fillWidth uri={uri} />
        )}
      </View>
      <ScrollView
        ref={scroller}
        className="flex-1"
        contentContainerClassName="gap-3 px-5 pb-3 pt-1"
        keyboardShouldPersistTaps="handled">
        {choosing ? (
          <PaperKinds papers={papers} onChoose={choose} />
        ) : (
          <Loaded reading={reading}>
            {account => (
              <>
                <ScanFields
                  control={form.control}
                  scan={scan}
                  party={account?.party}
                  wallets={wallets}
                />
                <ScanOutcome
                  scan={scan}
                  account={account}
                  wallets={wallets}
                  offersItems={offersItems}
                />
                {offersItems && (
                  <Button
                    look="secondary"
                    icon={ListPlus}
                    label={t('scanner.saveAndAddItems')}
                    onPress={() => save('BillEditor')}
                  />
                )}
                {papers.length > 1 && (
                  <TextButton
                    label={t('scanner.changePaper')}
                    onPress={() => setChoosing(true)}
                  />
                )}
              </>
            )}
          </Loaded>
        )}
      </ScrollView>
    </Screen>
  );
}
