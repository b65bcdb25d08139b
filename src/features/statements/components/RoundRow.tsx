import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {PastDueBadge} from '@/components/ledger/PastDueBadge';
import {Avatar} from '@/components/ui/Avatar';
import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {Icon} from '@/components/ui/Icon';
import type {PartySummary} from '@/data/parties';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export type Turn = 'shared' | 'skipped' | 'next' | 'waiting';

const TICK = (
  <View className="h-11 w-11 items-center justify-center rounded-full bg-good">
    <Icon glyph={Check} tone="white" />
  </View>
);

export function RoundRow({
  party,
  turn,
  onPress,
}: {
  party: PartySummary;
  turn: Turn;
  onPress(): void;
}): ReactNode {
  const t = useWords();
  const {money, phone} = useFormat();
  const twinPhone =
    party.sharesName && party.phone ? phone(party.phone) : undefined;
  return (
    <RowGroup>
      <FigureRow
        before={turn === 'shared' ? TICK : <Avatar name={party.name} />}
        title={party.name}
        detail={party.phone ? twinPhone : t('statements.noPhone')}
        figure={money(party.balance)}
        figureTone="good"
        underFigure={t(
          turn === 'waiting' ? 'ledger.owesYou' : `statements.${turn}`,
        )}
        onPress={onPress}>
        <PastDueBadge pastDue={party.pastDue} />
      </FigureRow>
    </RowGroup>
  );
}
