import type {ReactNode} from 'react';

import type {Day} from '@domain/days';
import type {Paisa} from '@domain/money';
import {BalanceAfter} from '@/components/ledger/BalanceAfter';
import {BeforeOpeningNotice} from '@/components/ledger/BeforeOpeningNotice';
import {Loaded} from '@/components/ui/Loaded';
import {Notice} from '@/components/ui/Notice';
import {readDealingContext} from '@/data/dealings';
import {useCan} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';

interface Props {
  entryId: string;
  partyId: string;
  date: Day;
  /** What the entry would add to the party's balance. */
  effect: Paisa;
}

/** What moving a Cash in or Cash out to a party would do to their account. */
export function PartyAfter({entryId, partyId, date, effect}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const reading = useRead(['dealing', entryId, partyId], books =>
    readDealingContext(books, entryId, partyId),
  );
  return (
    <Loaded reading={reading}>
      {({party, balance}) => (
        <>
          <Notice text={t('cashbook.onAccountOf', {name: party.name})} />
          <BeforeOpeningNotice party={party} date={date} />
          {can('seePartyBalances') && (
            <BalanceAfter name={party.name} balance={balance + effect} />
          )}
        </>
      )}
    </Loaded>
  );
}
