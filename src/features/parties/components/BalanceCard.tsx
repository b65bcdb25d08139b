import type {ReactNode} from 'react';

import {isAdvance} from '@domain/balances';
import {balanceSentence} from '@i18n/describe';
import {AgeingStrip} from '@/components/ledger/AgeingStrip';
import {brightBalanceTone} from '@/components/ledger/balanceTone';
import {DarkCard} from '@/components/ui/Card';
import {Figure} from '@/components/ui/Figure';
import {Text} from '@/components/ui/Text';
import type {PartyAccount} from '@/data/parties';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function BalanceCard({
  account: {party, balance, buckets, pastDue},
}: {
  account: PartyAccount;
}): ReactNode {
  const t = useWords();
  const {money} = useFormat();
  return (
    <DarkCard>
      <Text size="label" tone="faint">
        {balanceSentence(party, balance, t)}
      </Text>
      <Figure size="hero" tone={brightBalanceTone(balance)}>
        {money(Math.abs(balance))}
      </Figure>
      {pastDue !== 0 && (
        <Text size="label" tone="lateBright">
          {t('ledger.amountPastDue', {amount: money(Math.abs(pastDue))})}
        </Text>
      )}
      {balance !== 0 && !isAdvance(party.type, balance) && (
        <AgeingStrip buckets={buckets} />
      )}
    </DarkCard>
  );
}
