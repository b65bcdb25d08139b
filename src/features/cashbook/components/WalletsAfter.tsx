import type {ReactNode} from 'react';

import type {Paisa} from '@domain/money';
import {Outcome} from '@/components/ledger/Outcome';
import {shortName} from '@/components/ledger/shortName';
import {ValueRow} from '@/components/ui/ValueRow';
import type {WalletWithBalance} from '@/data/wallets';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

interface Props {
  wallets: WalletWithBalance[];
  /** What the form would add to each wallet that it touches, by id. */
  changes: Record<string, Paisa>;
}

/** The balances that saving would leave, for a member who may see them. */
export function WalletsAfter({wallets, changes}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const {money} = useFormat();
  if (!can('seeWalletBalances')) return null;
  return (
    <Outcome>
      {wallets
        .filter(wallet => wallet.id in changes)
        .map(({id, name, balance}) => {
          const after = balance + changes[id];
          return (
            <ValueRow
              key={id}
              label={t('cashbook.willHave', {name: shortName(name)})}
              value={money(after)}
              tone={after < 0 ? 'error' : 'ink'}
            />
          );
        })}
    </Outcome>
  );
}
