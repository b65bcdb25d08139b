import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';

import type {Party} from '@domain/records';
import {FieldFrame} from '@/components/form/FieldFrame';
import {ChosenParty} from '@/components/ledger/ChosenParty';
import {PartyPicker} from '@/components/ledger/PartyPicker';
import {RowGroup} from '@/components/ui/Card';
import {MenuRow} from '@/components/ui/MenuRow';
import {useWords} from '@/hooks/useWords';
import {
  billKindOf,
  kindOf,
  movesBalance,
  type ScanControl,
  type TypedScan,
} from '../scanForm';

interface Props {
  control: ScanControl;
  scan: TypedScan;
  party?: Party;
}

/** Whose paper it is. */
export function ScanParty({control, scan, party}: Props): ReactNode {
  const t = useWords();
  const [picking, setPicking] = useState(false);
  const {field, fieldState} = useController({control, name: 'partyId'});
  const kind = kindOf(scan);
  const billKind = billKindOf(scan);
  const type =
    kind === 'sale' || kind === 'payment_in' ? 'customer' : 'supplier';
  const isNeeded = movesBalance(scan);

  function pick(partyId: string | null): void {
    setPicking(false);
    field.onChange(partyId);
  }

  return (
    <FieldFrame
      hideLabel
      label={t('entry.party')}
      error={isNeeded ? fieldState.error?.message : undefined}>
      {party ? (
        <ChosenParty party={party} onChange={() => setPicking(true)} />
      ) : (
        <RowGroup>
          <MenuRow
            icon={UserRound}
            label={t(billKind ? `bills.choose_${type}` : 'scanner.chooseParty')}
            onPress={() => setPicking(true)}
          />
        </RowGroup>
      )}
      {picking && (
        <PartyPicker
          type={type}
          onPick={pick}
          onClose={() => setPicking(false)}>
          {party && billKind !== null && !isNeeded && (
            <MenuRow
              icon={UserRoundX}
              label={t(`bills.noParty_${billKind}`)}
              onPress={() => pick(null)}
            />
          )}
        </PartyPicker>
      )}
    </FieldFrame>
  );
}
