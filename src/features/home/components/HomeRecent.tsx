import {useNavigation} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type {ReactNode} from 'react';

import {EntryRow} from '@/components/ledger/EntryRow';
import {BackupBadge} from '@/components/sync/BackupBadge';
import {Blank} from '@/components/ui/Blank';
import {RowGroup} from '@/components/ui/Card';
import {SectionTitle} from '@/components/ui/SectionTitle';
import type {ShopAtAGlance} from '@/data/home';
import {useCan} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {RecentCustomers} from './RecentCustomers';

export function HomeRecent({
  figures: {recent, recentCustomers},
}: {
  figures: ShopAtAGlance;
}): ReactNode {
  const t = useWords();
  const can = useCan();
  const {navigate} = useNavigation();
  return (
    <>
      <SectionTitle title={t('home.recent')}>
        <BackupBadge />
      </SectionTitle>
      {can('seePartyBalances') && (
        <RecentCustomers customers={recentCustomers} />
      )}
      <RowGroup>
        {recent.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            onPress={() => navigate('Entry', {entryId: entry.id})}
          />
        ))}
      </RowGroup>
      {recent.length === 0 && (
        <Blank
          icon={NotebookPen}
          title={t('parties.noEntriesTitle')}
          message={t('home.nothingYet')}
        />
      )}
    </>
  );
}
