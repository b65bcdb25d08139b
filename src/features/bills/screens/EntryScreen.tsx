import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';

import {isBill} from '@domain/entries';
import {can, canCreateEntry} from '@domain/permissions';
import {entryTitle} from '@i18n/describe';
import {EntryPhotos} from '@/components/photos/EntryPhotos';
import {ConflictNotice} from '@/components/sync/ConflictNotice';
import {Button} from '@/components/ui/Button';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {readEntryWithHistory, type DetailedEntry} from '@/data/entryHistory';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {EntryActions} from '../components/EntryActions';
import {EntryCard} from '../components/EntryCard';
import {EntryHistory} from '../components/EntryHistory';

/** Bill view, and the same for every other kind of entry. */
export function EntryScreen({
  route: {
    params: {entryId},
  },
  navigation,
}: ScreenProps<'Entry'>): ReactNode {
  const t = useWords();
  const {member} = useOpenShop();
  const reading = useRead(['entryWithHistory', entryId], books =>
    readEntryWithHistory(books, entryId),
  );

  function nextBillButton(entry: DetailedEntry): ReactNode {
    const {kind} = entry;
    if (!isBill(kind) || !canCreateEntry(member, entry)) return null;
    // Replacing this screen keeps a morning's bills from piling up behind Back.
    return (
      <Button
        icon={Plus}
        label={t(`bills.new_${kind}`)}
        onPress={() => navigation.replace('BillEditor', {kind})}
      />
    );
  }

  function openParty(partyId: string): void {
    navigation.navigate('Party', {partyId});
  }

  return (
    <LoadedScreen reading={reading}>
      {({entry, versions}) => (
        <Screen title={entryTitle(entry, t)} footer={nextBillButton(entry)}>
          {versions.some(version => version.superseded) && (
            <ConflictNotice entryId={entry.id} />
          )}
          <EntryActions entry={entry} />
          <EntryCard
            entry={entry}
            onOpenParty={
              can(member, 'seePartyBalances') ? openParty : undefined
            }
          />
          <EntryPhotos entry={entry} />
          <EntryHistory versions={versions} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
