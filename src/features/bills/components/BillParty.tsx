import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {PARTY_TYPE_OF, type BillKind} from '@domain/bills';
import {ChosenParty} from '@/components/ledger/ChosenParty';
import {RowGroup} from '@/components/ui/Card';
import {Pending} from '@/components/ui/Loaded';
import {MenuRow} from '@/components/ui/MenuRow';
import {Text} from '@/components/ui/Text';
import type {DealingContext} from '@/data/dealings';
import {useCan, useFormat} from '@/hooks/useBooks';
import type {Reading} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';

interface Props {
  kind: BillKind;
  /** Null for a bill with no party. */
  reading: Reading<DealingContext | null>;
  onPress(): void;
}

/** Whose bill it is. */
export function BillParty({kind, reading, onPress}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const format = useFormat();
  if (reading.error) return <Pending reading={reading} />;
  if (reading.data === undefined) return <View className="h-16" />;
  if (reading.data === null) {
    return (
      <RowGroup>
        <MenuRow
          icon={UserRound}
          label={t(`bills.choose_${PARTY_TYPE_OF[kind]}`)}
          detail={t(`bills.partyHint_${kind}`)}
          onPress={onPress}
        />
      </RowGroup>
    );
  }

  const {party, balance} = reading.data;
  return (
    <ChosenParty party={party} onChange={onPress}>
      {can('seePartyBalances') && balance !== 0 && (
        <Text size="caption" tone="label">
          {t(balance > 0 ? 'bills.owesYou' : 'bills.youOwe', {
            amount: format.money(Math.abs(balance)),
          })}
        </Text>
      )}
    </ChosenParty>
  );
}
