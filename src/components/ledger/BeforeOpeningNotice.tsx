import type {ReactNode} from 'react';

import type {Opening} from '@domain/balances';
import type {Day} from '@domain/days';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Notice} from '../ui/Notice';

/** Shows when an entry is dated before its party's opening balance, which could count it twice. */
export function BeforeOpeningNotice({
  party,
  date,
}: {
  party: Opening;
  date: Day;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  if (
    party.openingBalance === 0 ||
    party.openingDate === null ||
    date >= party.openingDate
  )
    return null;
  return (
    <Notice
      wash="late"
      text={t('ledger.beforeOpening', {day: format.day(party.openingDate)})}
    />
  );
}
