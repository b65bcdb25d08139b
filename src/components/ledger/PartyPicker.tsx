import UserPlus from 'lucide-react-native/icons/user-plus';
import {useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';

import {lastSeenFirst, searchParties} from '@domain/partySearch';
import type {PartyType} from '@domain/records';
import {listParties, type PartySummary} from '@/data/parties';
import {useCan} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {SearchBox} from '../form/SearchBox';
import {NoMatch} from '../ui/Blank';
import {RowGroup} from '../ui/Card';
import {Loaded} from '../ui/Loaded';
import {MenuRow} from '../ui/MenuRow';
import {FirstMatches, SearchSheetBody} from '../ui/SearchSheet';
import {Sheet} from '../ui/Sheet';
import {NewPartySheet} from './NewPartySheet';
import {PartyRow} from './PartyRow';

interface Props extends PropsWithChildren {
  /** Listed first, and what a new party becomes. */
  type: PartyType;
  onPick(partyId: string): void;
  onClose(): void;
}

function likeliestFirst(
  parties: PartySummary[],
  type: PartyType,
): PartySummary[] {
  return lastSeenFirst(parties).sort(
    (a, b) => Number(b.type === type) - Number(a.type === type),
  );
}

/** A sheet that finds a party, or adds one, without leaving the form under it. Children are extra `MenuRow`s. */
export function PartyPicker({
  type,
  onPick,
  onClose,
  children,
}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const parties = useRead(['parties'], listParties);
  const ordered = useMemo(
    () => likeliestFirst(parties.data ?? [], type),
    [parties.data, type],
  );
  const found = searchParties(ordered, typed);
  const canAdd = can(type === 'customer' ? 'addCustomer' : 'manageParties');

  return (
    <>
      <Sheet title={t(`parties.choose_${type}`)} onClose={onClose}>
        <SearchSheetBody>
          <SearchBox
            label={t('parties.search')}
            defaultValue={typed}
            onChangeText={setTyped}
          />
          <RowGroup>
            {canAdd && (
              <MenuRow
                icon={UserPlus}
                label={t(`parties.new_${type}`)}
                detail={typed.trim()}
                onPress={() => setAdding(true)}
              />
            )}
            {children}
          </RowGroup>
          <Loaded reading={parties}>
            {() => (
              <FirstMatches
                rows={found}
                renderRow={party => (
                  <PartyRow
                    key={party.id}
                    party={party}
                    onPress={() => onPick(party.id)}
                  />
                )}
              />
            )}
          </Loaded>
          {typed !== '' && found.length === 0 && <NoMatch />}
        </SearchSheetBody>
      </Sheet>
      {adding && (
        <NewPartySheet
          type={type}
          typed={typed}
          onSaved={onPick}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
