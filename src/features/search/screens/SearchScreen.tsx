import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {LIMITS} from '@domain/limits';
import {SearchBox} from '@/components/form/SearchBox';
import {Blank, NoMatch} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {List} from '@/components/ui/List';
import {PillButton} from '@/components/ui/PillButton';
import {Screen} from '@/components/ui/Screen';
import type {EntryPlace} from '@/data/entries';
import {searchEntries, type SearchFilters} from '@/data/search';
import {usePagedRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {FilterBar} from '../components/FilterBar';
import {FoundRow} from '../components/FoundRow';

/** Finds any entry in the book. With nothing typed, it lists them all. */
export function SearchScreen({navigation}: ScreenProps<'Search'>): ReactNode {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const reading = usePagedRead(
    ['search', typed, filters],
    (books, before?: EntryPlace) =>
      searchEntries(books, typed, filters, before),
    {keepPrevious: true},
  );

  const isFiltered = Object.values(filters).some(Boolean);
  const nothingFound =
    isFiltered || typed.trim() !== '' ? (
      <NoMatch>
        {isFiltered && (
          <Button
            look="secondary"
            label={t('search.clearFilters')}
            onPress={() => setFilters({})}
          />
        )}
      </NoMatch>
    ) : (
      <Blank
        icon={Search}
        title={t('search.emptyTitle')}
        message={t('search.emptyBody')}
      />
    );

  return (
    <Screen
      fixed
      title={t('home.search')}
      actions={
        <PillButton
          icon={Images}
          label={t('search.documents')}
          onPress={() => navigation.navigate('Documents')}
        />
      }>
      <View className="gap-1 px-5 pb-2">
        <SearchBox
          autoFocus
          label={t('search.box')}
          maxLength={LIMITS.description}
          defaultValue={typed}
          onChangeText={setTyped}
        />
        <FilterBar filters={filters} onChange={setFilters} />
      </View>
      <List
        // A new search starts from the top.
        key={JSON.stringify([typed, filters])}
        reading={reading}
        rows={reading.data}
        keyOf={entry => entry.id}
        renderRow={entry => <FoundRow entry={entry} typed={typed} />}
        empty={nothingFound}
      />
    </Screen>
  );
}
