import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {searchParties} from '@domain/partySearch';
import {SearchBox} from '@/components/form/SearchBox';
import {PartyRow} from '@/components/ledger/PartyRow';
import {Blank, NoMatch} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {Chips} from '@/components/ui/Chips';
import {FloatingButton} from '@/components/ui/FloatingButton';
import {List} from '@/components/ui/List';
import {PillButton} from '@/components/ui/PillButton';
import {Screen} from '@/components/ui/Screen';
import {listParties} from '@/data/parties';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {TabParams} from '@/navigation/routes';
import {FILTERS, filtersOffered} from '../partyFilters';

export function PartiesScreen({
  route,
  navigation: tab,
}: BottomTabScreenProps<TabParams, 'Parties'>): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  const filter = route.params?.filter ?? 'all';
  const offered = filtersOffered(filter);
  const [typed, setTyped] = useState('');
  const parties = useRead(['parties'], listParties);
  const shown = useMemo(
    () =>
      parties.data &&
      searchParties(parties.data.filter(FILTERS[filter].keeps), typed),
    [parties.data, filter, typed],
  );
  const addParty = (): void =>
    navigate('PartyForm', {
      type: filter === 'suppliers' ? 'supplier' : 'customer',
    });

  if (parties.data?.length === 0) {
    return (
      <Screen root title={t('tabs.parties')}>
        <Blank
          icon={Users}
          title={t('parties.emptyTitle')}
          message={t('parties.emptyBody')}>
          <Button
            icon={UserPlus}
            label={t('parties.addCustomer')}
            onPress={addParty}
          />
        </Blank>
      </Screen>
    );
  }

  const noneInFilter = (
    <Blank icon={Users} title={t('parties.noneInFilter')}>
      <Button
        look="secondary"
        label={t('parties.showAll')}
        onPress={() => tab.setParams({filter: 'all'})}
      />
    </Blank>
  );
  return (
    <Screen
      root
      fixed
      title={t('tabs.parties')}
      actions={
        <PillButton
          tone="accent"
          icon={Send}
          label={t('statements.round')}
          onPress={() => navigate('StatementRound')}
        />
      }>
      <View className="gap-2 px-5 pb-2">
        <SearchBox
          label={t('parties.search')}
          defaultValue={typed}
          onChangeText={setTyped}
        />
        <Chips
          // A new first chip starts the line from its beginning.
          key={offered[0]}
          scroll
          label={t('parties.show')}
          choices={offered.map(value => ({
            value,
            label: t(FILTERS[value].label),
          }))}
          value={filter}
          onChange={chosen => tab.setParams({filter: chosen})}
        />
      </View>
      <List
        key={filter}
        reading={parties}
        rows={shown}
        keyOf={party => party.id}
        renderRow={party => (
          <RowGroup>
            <PartyRow
              party={party}
              onPress={() => navigate('Party', {partyId: party.id})}
            />
          </RowGroup>
        )}
        empty={typed ? <NoMatch /> : noneInFilter}
        underFloatingButton
      />
      <FloatingButton
        icon={UserPlus}
        label={t('parties.add')}
        onPress={addParty}
      />
    </Screen>
  );
}
