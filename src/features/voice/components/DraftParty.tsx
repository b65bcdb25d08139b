import UserRound from 'lucide-react-native/icons/user-round';
import {useState, type ReactNode} from 'react';

import {FieldFrame} from '@/components/form/FieldFrame';
import {ChosenParty} from '@/components/ledger/ChosenParty';
import {PartyPicker} from '@/components/ledger/PartyPicker';
import {PartyRow} from '@/components/ledger/PartyRow';
import {RowGroup} from '@/components/ui/Card';
import {MenuRow} from '@/components/ui/MenuRow';
import type {PartySummary} from '@/data/parties';
import {useWords} from '@/hooks/useWords';
import {lastSeenFirst} from '@domain/partySearch';

/** With more than this, searching is quicker than reading. */
const MOST_CANDIDATES = 5;

interface Props {
  party?: PartySummary;
  candidates: PartySummary[];
  error?: string;
  onPick(partyId: string): void;
}

/** Whose entry it is, or the people whom the name may mean. */
export function DraftParty({
  party,
  candidates,
  error,
  onPick,
}: Props): ReactNode {
  const t = useWords();
  const [picking, setPicking] = useState(false);
  const hasCandidates = candidates.length > 0;

  function pick(partyId: string): void {
    setPicking(false);
    onPick(partyId);
  }

  return (
    <>
      {party ? (
        <ChosenParty party={party} onChange={() => setPicking(true)} />
      ) : (
        <FieldFrame
          label={t('voice.whichParty')}
          hideLabel={!hasCandidates}
          error={error}>
          <RowGroup>
            {lastSeenFirst(candidates)
              .slice(0, MOST_CANDIDATES)
              .map(each => (
                <PartyRow
                  key={each.id}
                  party={each}
                  onPress={() => pick(each.id)}
                />
              ))}
            <MenuRow
              icon={UserRound}
              label={t(
                hasCandidates ? 'voice.someoneElse' : 'voice.chooseParty',
              )}
              detail={hasCandidates ? undefined : t('voice.noName')}
              onPress={() => setPicking(true)}
            />
          </RowGroup>
        </FieldFrame>
      )}
      {picking && (
        <PartyPicker
          type={party?.type ?? 'customer'}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
