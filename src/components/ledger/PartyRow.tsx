import type {ReactNode} from 'react';

import {balanceSide} from '@i18n/describe';
import type {PartySummary} from '@/data/parties';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Avatar} from '../ui/Avatar';
import {FigureRow} from '../ui/FigureRow';
import {balanceTone} from './balanceTone';
import {PastDueBadge} from './PastDueBadge';

/** A party, with its balance if the member may see it. */
export function PartyRow({
  party,
  onPress,
}: {
  party: PartySummary;
  onPress?(): void;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const can = useCan();
  const type = t(`ledger.${party.type}`);
  const row = {
    title: party.name,
    before: <Avatar name={party.name} />,
    onPress,
  };

  if (!can('seePartyBalances')) {
    return (
      <FigureRow
        {...row}
        detail={format.parts(type, party.phone && format.phone(party.phone))}
      />
    );
  }

  const isLate = party.pastDue !== 0;
  const usualDetail = isLate
    ? undefined
    : format.parts(
        type,
        party.lastEntryDate && format.nearDay(party.lastEntryDate),
      );
  return (
    <FigureRow
      {...row}
      detail={
        party.sharesName && party.phone
          ? format.phone(party.phone)
          : usualDetail
      }
      figure={format.money(Math.abs(party.balance))}
      figureTone={balanceTone(party.balance)}
      underFigure={balanceSide(party.type, party.balance, t)}>
      <PastDueBadge pastDue={party.pastDue} />
    </FigureRow>
  );
}
