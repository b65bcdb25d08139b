import type {ReactNode} from 'react';

import type {Paisa} from '@domain/money';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {ValueRow} from '../ui/ValueRow';
import {balanceTone} from './balanceTone';
import {Outcome} from './Outcome';
import {shortName} from './shortName';

/** The balance that saving a form would leave: "Bilal will owe you Rs 1,350". */
export function BalanceAfter({
  name,
  balance,
}: {
  name: string;
  balance: Paisa;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const owing = t(balance > 0 ? 'ledger.nameWillOwe' : 'ledger.youWillOwe', {
    name: shortName(name),
  });
  return (
    <Outcome>
      <ValueRow
        label={balance === 0 ? t('ledger.willBeSettled') : owing}
        value={format.money(Math.abs(balance))}
        tone={balance < 0 ? 'error' : balanceTone(balance)}
      />
    </Outcome>
  );
}
